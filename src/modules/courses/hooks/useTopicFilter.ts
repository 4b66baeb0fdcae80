import { useState } from 'react';

import type { Topic, TopicStatus } from '@/domain/topic';
import { useRetainedTopicIds } from '@/modules/courses/hooks/useRetainedTopicIds';

type TopicFilter = {
  /** Null shows every status. */
  selectedStatus: TopicStatus | null;
  visibleTopics: readonly Topic[];
  selectStatus: (status: TopicStatus | null) => void;
  /** Keeps a topic visible until the filter changes. */
  retainTopic: (topicId: string) => void;
};

export function useTopicFilter(topics: readonly Topic[]): TopicFilter {
  const [selectedStatus, setSelectedStatus] = useState<TopicStatus | null>(null);
  const { retainedTopicIds, retainTopic, clearRetainedTopics } = useRetainedTopicIds();

  function selectStatus(status: TopicStatus | null): void {
    setSelectedStatus(status);
    clearRetainedTopics();
  }

  const visibleTopics =
    selectedStatus === null
      ? topics
      : topics.filter((topic) => topic.status === selectedStatus || retainedTopicIds.has(topic.id));
  return { selectedStatus, visibleTopics, selectStatus, retainTopic };
}
