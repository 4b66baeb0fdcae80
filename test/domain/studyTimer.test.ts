import { getElapsedMs, isStudyTimer, isTimerSaved } from '@/domain/studyTimer';
import { buildSession, buildTimer } from '@test/support/recordBuilders';

const RESUMED_AT = '2026-03-10T10:00:00.000Z';

test.each([
  ['is constant while paused', null, 5000, 1000],
  ['includes the time since resumedAt', RESUMED_AT, 5000, 6000],
  ['is at least accumulatedMs when the clock is set back', RESUMED_AT, -5000, 1000],
])('elapsed time %s', (_name, resumedAt, offsetMs, expectedMs) => {
  const timer = buildTimer({ accumulatedMs: 1000, resumedAt });

  expect(getElapsedMs(timer, Date.parse(RESUMED_AT) + offsetMs)).toBe(expectedMs);
});

test('isTimerSaved requires a session with the sessionId of the timer', () => {
  const timer = buildTimer();

  expect(isTimerSaved(timer, [buildSession()])).toBe(false);
  expect(isTimerSaved(timer, [buildSession({ id: timer.sessionId })])).toBe(true);
});

describe('isStudyTimer', () => {
  test.each([null, RESUMED_AT])('accepts resumedAt %s', (resumedAt) => {
    expect(isStudyTimer(buildTimer({ resumedAt }))).toBe(true);
  });

  test.each([
    { sessionId: '' },
    { courseId: '' },
    { startDate: '2026-02-30' },
    { startTime: '24:00' },
    { accumulatedMs: -1 },
    { resumedAt: '' },
  ])('rejects %p', (fields) => {
    expect(isStudyTimer({ ...buildTimer(), ...fields })).toBe(false);
  });
});
