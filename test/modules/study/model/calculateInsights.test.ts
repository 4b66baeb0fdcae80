import { calculateInsights } from '@/modules/study/model/calculateInsights';
import { buildSession } from '@test/support/recordBuilders';

function calculateFromMinutes(minutesByDate: Record<string, number>, targetMinutes = 0) {
  const sessions = Object.entries(minutesByDate).map(([date, minutes]) =>
    buildSession({ date, minutes }),
  );
  return calculateInsights(sessions, targetMinutes, '2026-03-10');
}

describe('calculateInsights', () => {
  test('covers 12 weeks that end with the current week', () => {
    const { weeks } = calculateFromMinutes({ '2025-12-22': 30, '2026-03-10': 45 });
    expect(weeks).toHaveLength(12);
    expect(weeks.at(0)).toMatchObject({ start: '2025-12-22', minutes: 30 });
    expect(weeks.at(-1)).toMatchObject({ end: '2026-03-15', minutes: 45 });
  });

  test('averages from the week of the first session, empty weeks included', () => {
    expect(calculateFromMinutes({ '2026-03-01': 120, '2026-03-10': 60 })).toMatchObject({
      countedWeekCount: 3,
      averageWeekMinutes: 60,
    });
  });

  test('counts all 12 weeks, but not the minutes, of an older first session', () => {
    expect(calculateFromMinutes({ '2025-12-21': 600, '2026-03-10': 120 })).toMatchObject({
      countedWeekCount: 12,
      averageWeekMinutes: 10,
      courseTotals: [{ courseId: null, minutes: 120 }],
    });
  });

  test('counts the weeks that reach the target', () => {
    expect(
      calculateFromMinutes({ '2026-03-02': 119, '2026-03-09': 120 }, 120).targetWeekCount,
    ).toBe(1);
  });

  test('counts no week on target when targetMinutes is 0', () => {
    expect(calculateFromMinutes({ '2026-03-09': 120 }).targetWeekCount).toBe(0);
  });

  test('averages 0 when every session is after today', () => {
    expect(calculateFromMinutes({ '2026-04-01': 60 }).averageWeekMinutes).toBe(0);
  });
});
