import { AccessibilityInfo } from 'react-native';

import { getAccessibleTimeout } from '@/device/getAccessibleTimeout';

test.each([
  { hasScreenReader: false, recommendedMs: 8000, expectedMs: 8000 },
  { hasScreenReader: false, recommendedMs: 10_000, expectedMs: 10_000 },
  { hasScreenReader: true, recommendedMs: 8000, expectedMs: 30_000 },
  { hasScreenReader: true, recommendedMs: 120_000, expectedMs: 120_000 },
])(
  'returns $expectedMs for recommendedMs $recommendedMs and hasScreenReader $hasScreenReader',
  async ({ hasScreenReader, recommendedMs, expectedMs }) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(hasScreenReader);
    jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValue(recommendedMs);
    expect(await getAccessibleTimeout(8000)).toBe(expectedMs);
  },
);
