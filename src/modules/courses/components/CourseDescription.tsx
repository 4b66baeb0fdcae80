import { useState, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const COLLAPSIBLE_MIN_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

export function CourseDescription({ description }: { description: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (description.length < COLLAPSIBLE_MIN_LENGTH) {
    return (
      <Text variant="small" color="muted">
        {description}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={description}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text
        variant="small"
        color="muted"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {description}
      </Text>
      <Text variant="label" color="primary">
        {isExpanded ? 'Show less' : 'Show more'}
      </Text>
    </Touchable>
  );
}
