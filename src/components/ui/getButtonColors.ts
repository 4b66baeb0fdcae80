import type { Colors, ForegroundName, Tone } from '@/theme/colors';

export type ButtonVariant = 'filled' | 'tinted' | 'surface' | 'plain';

type ButtonColors = { backgroundColor: string; contentColor: ForegroundName };

export function getButtonColors(colors: Colors, variant: ButtonVariant, tone: Tone): ButtonColors {
  const backgroundColors: Record<ButtonVariant, string> = {
    filled: colors.foreground[tone],
    tinted: colors.container[tone],
    surface: colors.surface,
    plain: 'transparent',
  };
  return {
    backgroundColor: backgroundColors[variant],
    contentColor: variant === 'filled' ? 'inverse' : tone,
  };
}
