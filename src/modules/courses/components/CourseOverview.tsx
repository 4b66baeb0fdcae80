import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { isActiveCourse, type Course } from '@/domain/course';
import { useActions } from '@/store/StoreContext';

export function CourseOverview({ course }: { course: Course }): ReactNode {
  const { restoreCourse } = useActions();
  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text variant="label" color={course.color}>
          {course.code}
        </Text>
        <Text role="heading" variant="title">
          {course.name}
        </Text>
        {course.description !== '' && (
          <Text selectable variant="small" color="muted">
            {course.description}
          </Text>
        )}
      </Column>
      {!isActiveCourse(course) && (
        <Card density="list">
          <ListRow icon="archive" tone="muted" title="Archived" subtitle="Notes are kept">
            <Button
              label="Restore"
              variant="tinted"
              isCompact
              onPress={() => restoreCourse(course.id)}
            />
          </ListRow>
        </Card>
      )}
    </Column>
  );
}
