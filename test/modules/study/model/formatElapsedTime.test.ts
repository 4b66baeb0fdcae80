import { formatElapsedTime } from '@/modules/study/model/formatElapsedTime';

describe('formatElapsedTime', () => {
  test.each([
    [999, '00:00'],
    [258_000, '04:18'],
    [3_599_999, '59:59'],
    [3_600_000, '1:00:00'],
    [90_061_000, '25:01:01'],
  ])('formats %i ms as %s', (elapsedMs, expected) => {
    expect(formatElapsedTime(elapsedMs)).toBe(expected);
  });
});
