export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const SCREEN_MARGIN = SPACING.lg;

export const RADIUS = {
  tag: 8,
  input: 12,
  compactCard: 16,
  card: 20,
  dialog: 24,
  full: 999,
} as const;

export const BORDER_WIDTH = { regular: 1, thick: 2 } as const;

export const SIZE = {
  touchTarget: 44,
  control: 48,
  chip: 36,
  iconTile: 40,
  listRow: 56,
  tabBar: 62,
  progressBar: 8,
  dot: 8,
} as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 32 } as const;
export type IconSizeName = keyof typeof ICON_SIZE;

export const OPACITY = { pressed: 0.6, disabled: 0.4, track: 0.16, chartFill: 0.85 } as const;

/** Reanimated skips both animations by default when the system's Reduce Motion is on. */
export const TIMING_CONFIG = { duration: 250 };
export const SPRING_CONFIG = { duration: 300, dampingRatio: 0.85 };
