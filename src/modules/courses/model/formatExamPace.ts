import { formatCount } from '@/lib/numberFormat';
import { DAYS_PER_WEEK } from '@/lib/weekday';
import { formatTopicProgress, type TopicCounts } from '@/modules/courses/model/topicProgress';

/** Returns undefined for a passed exam. */
export function formatExamPace(counts: TopicCounts, daysLeft: number): string | undefined {
  const remainingCount = counts.total - counts.completed;
  if (daysLeft < 0) {
    return undefined;
  }
  if (counts.total === 0) {
    return formatTopicProgress(counts);
  }
  if (remainingCount === 0) {
    return 'All topics completed';
  }

  const remainingText = `${formatCount(remainingCount, 'topic')} left`;
  if (daysLeft === 0) {
    return remainingText;
  }
  const rateText =
    daysLeft < DAYS_PER_WEEK
      ? `${Math.ceil(remainingCount / daysLeft)} a day`
      : `${Math.ceil((remainingCount * DAYS_PER_WEEK) / daysLeft)} a week`;
  return `${remainingText} · ${rateText} to finish`;
}
