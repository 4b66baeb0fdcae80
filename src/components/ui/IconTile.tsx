import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADIUS, SIZE } from '@/theme/tokens';

type IconTileProps = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.container[tone] }]}>
      <Icon name={icon} color={tone} />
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
});
