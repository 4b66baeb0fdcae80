import type { ReactNode } from 'react';

import { getCourseLabel, getCourseTone } from '@/components/course/courseLabel';
import { Tag } from '@/components/ui/Tag';
import type { Course } from '@/domain/course';

export function CourseTag({ course }: { course: Course | undefined }): ReactNode {
  return <Tag label={getCourseLabel(course)} tone={getCourseTone(course)} />;
}
