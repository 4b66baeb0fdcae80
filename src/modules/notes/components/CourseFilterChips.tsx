import { memo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import type { Course } from '@/domain/course';

type CourseFilterChipsProps = {
  courses: readonly Course[];
  selectedCourseId: string | null;
  onSelect: (courseId: string | null) => void;
};

export const CourseFilterChips = memo(function CourseFilterChips({
  courses,
  selectedCourseId,
  onSelect,
}: CourseFilterChipsProps): ReactNode {
  return (
    <ChipScroller>
      <Chip label="All" isSelected={selectedCourseId === null} onPress={() => onSelect(null)} />
      {courses.map((course) => (
        <Chip
          key={course.id}
          label={course.code}
          dotTone={course.color}
          isSelected={course.id === selectedCourseId}
          onPress={() => onSelect(course.id)}
        />
      ))}
    </ChipScroller>
  );
});
