import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TileIllustration } from '@/components/ui/TileIllustration';
import { SPACING } from '@/theme/tokens';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** For an empty state inside a card. */
  isCompact?: boolean;
  /** The next action. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column style={[styles.container, isCompact ? styles.compact : styles.regular]}>
      {isCompact ? (
        <IconTile icon={icon} />
      ) : (
        <TileIllustration>
          <Icon name={icon} color="inverse" size="xl" />
        </TileIllustration>
      )}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  regular: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  compact: { gap: SPACING.lg, paddingVertical: SPACING.xl },
  text: { alignSelf: 'stretch' },
});
