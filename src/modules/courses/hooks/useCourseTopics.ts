import { useMemo } from 'react';

import { listCourseTopics, type Topic } from '@/domain/topic';
import { useStoreState } from '@/store/StoreContext';

export function useCourseTopics(courseId: string): readonly Topic[] {
  const topics = useStoreState((state) => state.topics);
  return useMemo(() => listCourseTopics(topics, courseId), [topics, courseId]);
}
