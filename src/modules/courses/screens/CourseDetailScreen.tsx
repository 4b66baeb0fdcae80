import type { ReactNode } from 'react';

import { useRouteCourse } from '@/components/course/useRouteCourse';
import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackHeader } from '@/components/navigation/StackHeader';
import { CourseActionButtons } from '@/modules/courses/components/CourseActionButtons';
import { CourseDetail } from '@/modules/courses/components/CourseDetail';

export function CourseDetailScreen(): ReactNode {
  const course = useRouteCourse();
  if (!course) {
    return <NotFoundScreen subject="Course" />;
  }
  return (
    <Screen tone={course.color}>
      <StackHeader>
        <CourseActionButtons course={course} />
      </StackHeader>
      <CourseDetail course={course} />
    </Screen>
  );
}
