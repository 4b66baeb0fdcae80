import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** A longer title would fill a small screen at the large size. */
const LARGE_TITLE_MAX_LENGTH = 48;

export function DetailTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      selectable
      role="heading"
      variant={title.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'title'}
    >
      {title}
    </Text>
  );
}
