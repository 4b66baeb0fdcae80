import { MS_PER_MINUTE } from '@/lib/duration';
import { createTimerSession } from '@/modules/study/model/createTimerSession';
import { buildTimer } from '@test/support/recordBuilders';

const now = new Date('2026-03-10T12:00');

describe('createTimerSession', () => {
  test.each([
    [0.5, 1, 'under_one_minute'],
    [1, 1, null],
    [40.75, 40, null],
    [1440, 1440, null],
    [1441, 1440, 'over_one_day'],
  ])(
    'converts %d elapsed minutes to %i with adjustment %s',
    (elapsedMinutes, minutes, adjustment) => {
      const timer = buildTimer({ accumulatedMs: elapsedMinutes * MS_PER_MINUTE });
      expect(createTimerSession(timer, now)).toMatchObject({ input: { minutes }, adjustment });
    },
  );

  test('uses startDate when it is in the past', () => {
    expect(createTimerSession(buildTimer({ startDate: '2026-03-09' }), now).input.date).toBe(
      '2026-03-09',
    );
  });

  test('uses today when startDate is in the future', () => {
    expect(createTimerSession(buildTimer({ startDate: '2026-03-11' }), now).input.date).toBe(
      '2026-03-10',
    );
  });
});
