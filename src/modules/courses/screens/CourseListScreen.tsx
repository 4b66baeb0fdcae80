import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ROUTES } from '@/components/navigation/routes';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { isActiveCourse } from '@/domain/course';
import { formatCount } from '@/lib/numberFormat';
import { SearchableCourseList } from '@/modules/courses/components/SearchableCourseList';
import { useStoreState } from '@/store/StoreContext';

function openCourseForm(): void {
  router.navigate(ROUTES.newCourse);
}

export function CourseListScreen(): ReactNode {
  const courses = useStoreState((state) => state.courses);
  const activeCount = courses.filter(isActiveCourse).length;
  const archivedText =
    activeCount < courses.length ? ` · ${courses.length - activeCount} archived` : '';
  return (
    <Screen>
      <TabHeader title="Courses" subtitle={formatCount(activeCount, 'course') + archivedText}>
        <IconButton
          accessibleName="Add course"
          icon="add"
          variant="filled"
          onPress={openCourseForm}
        />
      </TabHeader>
      {courses.length > 0 ? (
        <SearchableCourseList courses={courses} />
      ) : (
        <ScreenScrollView>
          <EmptyState icon="library" title="No courses yet" message="Add each course of this term.">
            <Button label="Add your first course" icon="add" onPress={openCourseForm} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
