import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useCardStyle, type CardOptions } from '@/components/ui/useCardStyle';

export function Card({
  tone,
  density,
  gap,
  style,
  ...viewProps
}: CardOptions & ViewProps): ReactNode {
  const cardStyle = useCardStyle({ tone, density, gap });
  return <View style={[cardStyle, style]} {...viewProps} />;
}
