import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { TOPIC_STATUSES, type TopicStatus } from '@/domain/topic';
import { TOPIC_STATUS_LABELS, type TopicCounts } from '@/modules/courses/model/topicProgress';

type TopicFilterChipsProps = {
  topicCounts: TopicCounts;
  selectedStatus: TopicStatus | null;
  onSelect: (status: TopicStatus | null) => void;
};

export function TopicFilterChips({
  topicCounts,
  selectedStatus,
  onSelect,
}: TopicFilterChipsProps): ReactNode {
  return (
    <ChipScroller>
      <Chip
        label={`All ${topicCounts.total}`}
        isSelected={selectedStatus === null}
        onPress={() => onSelect(null)}
      />
      {TOPIC_STATUSES.map((status) => (
        <Chip
          key={status}
          label={`${TOPIC_STATUS_LABELS[status]} ${topicCounts[status]}`}
          isSelected={selectedStatus === status}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipScroller>
  );
}
