import {
  isStudySession,
  normalizeSession,
  sumSessionMinutes,
  validateSession,
  type SessionInput,
  type StudySession,
} from '@/domain/studySession';
import { buildCourse, buildSession, COURSE_ID } from '@test/support/recordBuilders';

function validateFields(fields: Partial<SessionInput>, sessions: StudySession[] = []) {
  return validateSession('edited', buildSession(fields), {
    courses: [buildCourse()],
    sessions,
    today: '2026-03-10',
  });
}

test('sumSessionMinutes adds the minutes of all sessions', () => {
  expect(sumSessionMinutes([buildSession({ minutes: 90 }), buildSession({ minutes: 150 })])).toBe(
    240,
  );
});

test('normalizeSession trims the note', () => {
  expect(normalizeSession(buildSession({ note: ' Past paper ' })).note).toBe('Past paper');
});

describe('validateSession', () => {
  test.each([{ minutes: 1 }, { minutes: 1440 }, { date: '2025-12-31' }, { courseId: COURSE_ID }])(
    'accepts %p',
    (fields) => {
      expect(validateFields(fields)).toEqual({});
    },
  );

  test.each([
    ['date', '2026-03-11', 'Choose today or an earlier date'],
    ['date', '2026-02-30', 'Choose a date'],
    ['minutes', 0, 'Enter at least 1 minute'],
    ['minutes', 1.5, 'Enter at least 1 minute'],
    ['minutes', NaN, 'Enter at least 1 minute'],
    ['minutes', 1441, 'More than 24 h on this day'],
    ['courseId', 'unknown', 'This course was deleted'],
  ])('rejects %s %p', (field, value, message) => {
    expect(validateFields({ [field]: value })).toEqual({ [field]: message });
  });

  test('limits note to 300 characters after trimming', () => {
    expect(validateFields({ note: ` ${'a'.repeat(300)} ` })).toEqual({});
    expect(validateFields({ note: 'a'.repeat(301) }).note).toBe(
      'Use 300 characters or fewer (now 301)',
    );
  });

  test('limits the total of a date to 1440 minutes', () => {
    const sessions = [buildSession({ minutes: 1000 }), buildSession({ minutes: 380 })];

    expect(validateFields({ minutes: 60 }, sessions)).toEqual({});
    expect(validateFields({ minutes: 61 }, sessions).minutes).toBe('More than 24 h on this day');
  });

  test('excludes other dates from the total', () => {
    expect(validateFields({}, [buildSession({ date: '2026-03-09', minutes: 1440 })])).toEqual({});
  });

  test('excludes the edited session from the total', () => {
    expect(validateFields({}, [buildSession({ id: 'edited', minutes: 1440 })])).toEqual({});
  });
});

describe('isStudySession', () => {
  test.each([null, COURSE_ID])('accepts courseId %s', (courseId) => {
    expect(isStudySession(buildSession({ courseId }))).toBe(true);
  });

  test.each([
    { id: '' },
    { date: '2026-02-30' },
    { minutes: 0 },
    { minutes: 1441 },
    { courseId: '' },
    { note: null },
    { createdAt: '' },
  ])('rejects %p', (fields) => {
    expect(isStudySession({ ...buildSession(), ...fields })).toBe(false);
  });
});
