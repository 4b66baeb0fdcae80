import { countStreakDays } from '@/modules/study/model/countStreakDays';
import { buildSession } from '@test/support/recordBuilders';

describe('countStreakDays', () => {
  test.each([
    [0, 'there is no session', []],
    [0, 'the last session was two days ago', ['2028-02-28']],
    [1, 'today has two sessions', ['2028-03-01', '2028-03-01']],
    [1, 'yesterday is a gap', ['2028-02-28', '2028-03-01']],
    [2, 'the streak ends yesterday', ['2028-02-28', '2028-02-29']],
    [3, 'the streak spans 29 February', ['2028-03-01', '2028-02-28', '2028-02-29']],
  ])('returns %i when %s', (expected, _condition, dates) => {
    const sessions = dates.map((date) => buildSession({ date }));
    expect(countStreakDays(sessions, '2028-03-01')).toBe(expected);
  });
});
