import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADIUS, SIZE } from '@/theme/tokens';

type IconTileProps = { icon: IconName; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone = 'primary', isLarge }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: colors.container[tone] }]}
    >
      <Icon name={icon} color={tone} size={isLarge ? 'xl' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.iconTile,
    aspectRatio: 1,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 2 * SIZE.iconTile, borderRadius: RADIUS.dialog },
});
