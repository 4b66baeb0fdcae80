import { useCallback, useState } from 'react';

type RetainedTopicIds = {
  retainedTopicIds: ReadonlySet<string>;
  retainTopic: (topicId: string) => void;
  clearRetainedTopics: () => void;
};

const NO_IDS: ReadonlySet<string> = new Set();

/** Tracks topics that stay in a filtered list after a status tap, so a second tap hits the same row. */
export function useRetainedTopicIds(): RetainedTopicIds {
  const [retainedTopicIds, setRetainedTopicIds] = useState(NO_IDS);
  const retainTopic = useCallback(
    (topicId: string) => setRetainedTopicIds((ids) => new Set(ids).add(topicId)),
    [],
  );
  const clearRetainedTopics = useCallback(() => setRetainedTopicIds(NO_IDS), []);
  return { retainedTopicIds, retainTopic, clearRetainedTopics };
}
