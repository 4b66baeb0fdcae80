import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import type { Course } from '@/domain/course';
import { indexById } from '@/lib/records';
import {
  countTopics,
  formatTopicProgress,
  getCompletionPercent,
} from '@/modules/courses/model/topicProgress';
import { ProgressTile } from '@/modules/dashboard/components/ProgressTile';
import { useStoreState } from '@/store/StoreContext';

export function TopicCompletionTile({ courses }: { courses: readonly Course[] }): ReactNode {
  const topics = useStoreState((state) => state.topics);
  const coursesById = indexById(courses);
  const counts = countTopics(topics.filter((topic) => coursesById.has(topic.courseId)));
  const hasTopics = counts.total > 0;
  return (
    <ProgressTile
      icon="checkmark-circle"
      title="All topics"
      valueText={hasTopics ? `${counts.completed}/${counts.total}` : formatTopicProgress(counts)}
      percent={hasTopics ? getCompletionPercent(counts) : null}
      caption={hasTopics ? `${counts.in_progress} in progress` : 'Add them in a course'}
      onPress={() => router.navigate(ROUTES.courses)}
    />
  );
}
