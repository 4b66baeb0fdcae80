import { formatTargetStatus } from '@/modules/study/model/formatTargetStatus';

describe('formatTargetStatus', () => {
  test.each([
    [0, 0, 'Set a weekly target'],
    [599, 600, '1 min remaining'],
    [600, 600, 'Target reached'],
    [720, 600, '+2 h over target'],
  ])('describes %i of %i minutes as %j', (loggedMinutes, targetMinutes, expected) => {
    expect(formatTargetStatus(loggedMinutes, targetMinutes)).toBe(expected);
  });
});
