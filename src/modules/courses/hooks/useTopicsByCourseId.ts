import { useMemo } from 'react';

import type { Topic } from '@/domain/topic';
import { groupBy } from '@/lib/arrays';
import { useStoreState } from '@/store/StoreContext';

export function useTopicsByCourseId(): ReadonlyMap<string, readonly Topic[]> {
  const topics = useStoreState((state) => state.topics);
  return useMemo(() => groupBy(topics, (topic) => topic.courseId), [topics]);
}
