import { listCourseTopics, type Topic } from '@/domain/topic';

export function getNextTopicOrder(topics: readonly Topic[], courseId: string): number {
  const maxOrder = listCourseTopics(topics, courseId).at(-1)?.order ?? 0;
  return maxOrder + 1;
}

/** Gives `source` the order of `target`, and shifts `target` and the topics between them by one. */
export function reorderTopics(topics: readonly Topic[], source: Topic, target: Topic): Topic[] {
  const minOrder = Math.min(source.order, target.order);
  const maxOrder = Math.max(source.order, target.order);
  const offset = Math.sign(source.order - target.order);
  return topics.map((topic) => {
    if (topic.courseId !== source.courseId || topic.order < minOrder || topic.order > maxOrder) {
      return topic;
    }
    return { ...topic, order: topic.id === source.id ? target.order : topic.order + offset };
  });
}

/** If a topic of the course has `order`, shifts it and the later ones, so that `order` is free. */
export function releaseTopicOrder(
  topics: readonly Topic[],
  { courseId, order }: Topic,
): readonly Topic[] {
  if (!topics.some((topic) => topic.courseId === courseId && topic.order === order)) {
    return topics;
  }
  return topics.map((topic) =>
    topic.courseId === courseId && topic.order >= order
      ? { ...topic, order: topic.order + 1 }
      : topic,
  );
}
