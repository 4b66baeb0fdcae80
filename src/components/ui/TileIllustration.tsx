import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

type TileIllustrationProps = {
  /** With icons, the side tiles move outward to show them. */
  sideIcons?: { left: IconName; right: IconName };
  /** The content of the center tile. */
  children: ReactNode;
};

const CENTER_TILE_SIZE = 84;
const SIDE_TILE_SIZE = 68;

/** A filled tile in front of two tilted pastel ones. */
export function TileIllustration({ sideIcons, children }: TileIllustrationProps): ReactNode {
  const { container, foreground } = useTheme().colors;
  const overlap = sideIcons ? SPACING.md : SIDE_TILE_SIZE - SPACING.xl;
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.tile, styles.left, { backgroundColor: container.orange }]}>
        {sideIcons && <Icon name={sideIcons.left} color="orange" size="xl" />}
      </View>
      <View
        style={[
          styles.tile,
          styles.center,
          { backgroundColor: foreground.primary, marginHorizontal: -overlap },
        ]}
      >
        {children}
      </View>
      <View style={[styles.tile, styles.right, { backgroundColor: container.violet }]}>
        {sideIcons && <Icon name={sideIcons.right} color="violet" size="xl" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'flex-end' },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  center: { zIndex: 1, width: CENTER_TILE_SIZE, borderRadius: RADIUS.dialog },
  left: { width: SIDE_TILE_SIZE, transform: [{ rotate: '-12deg' }] },
  right: { width: SIDE_TILE_SIZE, transform: [{ rotate: '12deg' }] },
});
