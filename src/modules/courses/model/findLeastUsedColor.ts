import { COURSE_COLOR_NAMES, type Course, type CourseColorName } from '@/domain/course';

/** A tie goes to the color that comes first in the palette. */
export function findLeastUsedColor(courses: readonly Course[]): CourseColorName {
  function countUses(color: CourseColorName): number {
    return courses.filter((course) => course.color === color).length;
  }
  return COURSE_COLOR_NAMES.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
