import type { ReactNode } from 'react';

import { useRouteCourse } from '@/components/course/useRouteCourse';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { CourseForm } from '@/modules/courses/components/CourseForm';

export function EditCourseScreen(): ReactNode {
  const course = useRouteCourse();
  return course ? <CourseForm course={course} /> : <NotFoundScreen subject="Course" />;
}
