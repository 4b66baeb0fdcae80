import { sortCourses, type Course } from '@/domain/course';
import { containsAllTerms, foldText, parseSearchTerms } from '@/lib/textSearch';

/** Returns the courses whose code or name has each word of `query`, in list order. */
export function searchCourses(courses: readonly Course[], query: string): Course[] {
  const terms = parseSearchTerms(query);
  return sortCourses(
    courses.filter((course) => containsAllTerms(foldText(`${course.code} ${course.name}`), terms)),
  );
}
