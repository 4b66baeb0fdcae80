import { AccessibilityInfo } from 'react-native';

/** A screen reader reaches a control by moving through every element before it. */
const SCREEN_READER_TIMEOUT_MS = 30_000;

export async function getAccessibleTimeout(timeoutMs: number): Promise<number> {
  // Applies Android's "Time to take action" setting. iOS has none, and returns `timeoutMs`.
  const recommendedMs = await AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs);
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  return hasScreenReader ? Math.max(recommendedMs, SCREEN_READER_TIMEOUT_MS) : recommendedMs;
}
