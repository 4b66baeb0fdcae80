import { useMemo } from 'react';

import { isActiveCourse, sortCourses, type Course } from '@/domain/course';
import type { TimeFormat } from '@/lib/clockTime';
import { findById } from '@/lib/records';
import { useStoreState } from '@/store/StoreContext';

export function useCourse(courseId: string | null | undefined): Course | undefined {
  return useStoreState((state) => findById(state.courses, courseId));
}

/** Returns the courses that are not archived, sorted by code. */
export function useActiveCourses(): readonly Course[] {
  const courses = useStoreState((state) => state.courses);
  return useMemo(() => sortCourses(courses.filter(isActiveCourse)), [courses]);
}

export function useTimeFormat(): TimeFormat {
  return useStoreState((state) => state.preferences.timeFormat);
}

export function useWeeklyTargetMinutes(): number {
  return useStoreState((state) => state.settings.weeklyTargetMinutes);
}
