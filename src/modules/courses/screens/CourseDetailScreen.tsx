import { useState, type ReactNode } from 'react';

import { useRouteCourse } from '@/components/course/useRouteCourse';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackHeader } from '@/components/navigation/StackHeader';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { CourseActionButtons } from '@/modules/courses/components/CourseActionButtons';
import { CourseDetail } from '@/modules/courses/components/CourseDetail';
import { useActions } from '@/store/StoreContext';

export function CourseDetailScreen(): ReactNode {
  const course = useRouteCourse();
  const { deleteCourse } = useActions();
  const closeScreen = useCloseScreen();
  const [isDirty, setIsDirty] = useState(false);
  const runFinalAction = useDiscardGuard({ isDirty });
  if (!course) {
    return <NotFoundScreen subject="Course" />;
  }
  return (
    <Screen tone={course.color}>
      <StackHeader>
        <CourseActionButtons
          course={course}
          onDeleteConfirmed={() => runFinalAction(() => deleteCourse(course.id), closeScreen)}
        />
      </StackHeader>
      <CourseDetail course={course} onDirtyChange={setIsDirty} />
    </Screen>
  );
}
