import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useCardStyle, type CardOptions } from '@/components/ui/useCardStyle';

type PressableCardProps = CardOptions & {
  /** A screen reader reads these in place of `children`. Empty parts are left out. */
  accessibleNameParts: readonly (string | undefined)[];
  onPress: () => void;
  children: ReactNode;
};

export function PressableCard({
  accessibleNameParts,
  onPress,
  children,
  ...cardOptions
}: PressableCardProps): ReactNode {
  const cardStyle = useCardStyle(cardOptions);
  return (
    <Touchable
      aria-label={accessibleNameParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[cardStyle, styles.card]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
});
