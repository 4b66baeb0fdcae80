import { memo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { useDeferredTail } from '@/components/ui/useDeferredTail';
import type { Course } from '@/domain/course';
import { CourseFilterChip } from '@/modules/notes/components/CourseFilterChip';

type CourseFilterChipsProps = {
  courses: readonly Course[];
  selectedCourseId: string | null;
  onSelect: (courseId: string | null) => void;
};

/** More than the width of a phone holds. */
const INITIAL_CHIP_COUNT = 8;

export const CourseFilterChips = memo(function CourseFilterChips({
  courses,
  selectedCourseId,
  onSelect,
}: CourseFilterChipsProps): ReactNode {
  const mountedCourses = useDeferredTail(courses, INITIAL_CHIP_COUNT);

  return (
    <ChipScroller>
      <Chip label="All" isSelected={selectedCourseId === null} onPress={() => onSelect(null)} />
      {mountedCourses.map((course) => (
        <CourseFilterChip
          key={course.id}
          course={course}
          isSelected={course.id === selectedCourseId}
          onSelect={onSelect}
        />
      ))}
    </ChipScroller>
  );
});
