import { useRouteCourse } from '@/components/course/useRouteCourse';
import { isActiveCourse } from '@/domain/course';
import { useActiveCourses } from '@/store/selectorHooks';

/**
 * Returns the `courseId` for a new slot or note: the route's course, else the only active course,
 * else an empty string. Returns null when there is no course to choose from.
 */
export function useDefaultCourseId(): string | null {
  const routeCourse = useRouteCourse();
  const [firstCourse, secondCourse] = useActiveCourses();
  if (routeCourse && isActiveCourse(routeCourse)) {
    return routeCourse.id;
  }
  if (!firstCourse) {
    return null;
  }
  // The student asked for an archived course, so another one is not chosen in its place.
  return routeCourse || secondCourse ? '' : firstCourse.id;
}
