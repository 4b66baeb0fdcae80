import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ForegroundName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { ICON_SIZE, type IconSizeName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; color: ForegroundName; size?: IconSizeName };

export function Icon({ name, color, size = 'md' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={colors.foreground[color]} />
  );
}
