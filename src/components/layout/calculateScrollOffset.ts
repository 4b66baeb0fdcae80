import { SPACING } from '@/theme/tokens';

/** `top` is measured from the top of the scroll content. */
type VerticalBounds = { top: number; height: number };

/** Returns the offset nearest to the current one that shows `target`, or else its bottom edge. */
export function calculateScrollOffset(target: VerticalBounds, viewport: VerticalBounds): number {
  const topAlignedOffset = target.top - SPACING.lg;
  const bottomAlignedOffset = target.top + target.height + SPACING.lg - viewport.height;
  return Math.max(0, bottomAlignedOffset, Math.min(viewport.top, topAlignedOffset));
}
