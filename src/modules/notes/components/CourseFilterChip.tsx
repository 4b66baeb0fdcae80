import { memo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Course } from '@/domain/course';

type CourseFilterChipProps = {
  course: Course;
  isSelected: boolean;
  onSelect: (courseId: string) => void;
};

export const CourseFilterChip = memo(function CourseFilterChip({
  course,
  isSelected,
  onSelect,
}: CourseFilterChipProps): ReactNode {
  return (
    <Chip
      label={course.code}
      dotTone={course.color}
      isSelected={isSelected}
      onPress={() => onSelect(course.id)}
    />
  );
});
