/** Rounds down and stops at 100, so 100 always means complete. A `total` of 0 gives 0. */
export function calculatePercent(value: number, total: number): number {
  return total === 0 ? 0 : Math.min(100, Math.floor((value * 100) / total));
}
