import { useLocalSearchParams } from 'expo-router';

import type { Course } from '@/domain/course';
import { useCourse } from '@/store/selectorHooks';

/** Returns the course that the route's `courseId` parameter names. */
export function useRouteCourse(): Course | undefined {
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  return useCourse(courseId);
}
