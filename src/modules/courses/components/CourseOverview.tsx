import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { DetailTitle } from '@/components/ui/DetailTitle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { isActiveCourse, type Course } from '@/domain/course';
import { CourseDescription } from '@/modules/courses/components/CourseDescription';
import { useActions } from '@/store/StoreContext';

export function CourseOverview({ course }: { course: Course }): ReactNode {
  const { restoreCourse } = useActions();
  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text variant="label" color={course.color}>
          {course.code}
        </Text>
        <DetailTitle title={course.name} />
        {course.description !== '' && <CourseDescription description={course.description} />}
      </Column>
      {!isActiveCourse(course) && (
        <ListCard>
          <ListRow icon="archive" tone="muted" title="Archived" subtitle="Notes are kept">
            <Button
              label="Restore"
              variant="tinted"
              isCompact
              onPress={() => restoreCourse(course.id)}
            />
          </ListRow>
        </ListCard>
      )}
    </Column>
  );
}
