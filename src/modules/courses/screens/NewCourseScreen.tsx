import type { ReactNode } from 'react';

import { CourseForm } from '@/modules/courses/components/CourseForm';

export function NewCourseScreen(): ReactNode {
  return <CourseForm />;
}
