import {
  formatCountdown,
  getCountdownTone,
  getExamCountdown,
  isExamUrgent,
  listExamCountdowns,
} from '@/modules/courses/model/examCountdown';
import { buildCourse } from '@test/support/recordBuilders';

const TODAY = '2026-03-10';

describe('getExamCountdown', () => {
  test.each([
    ['2026-03-20', 10],
    [TODAY, 0],
    ['2026-03-09', -1],
  ])('gives an exam on %s a daysLeft of %i', (examDate, daysLeft) => {
    expect(getExamCountdown(buildCourse({ examDate }), TODAY)).toMatchObject({ daysLeft });
  });

  test('returns null without an examDate', () => {
    expect(getExamCountdown(buildCourse(), TODAY)).toBeNull();
  });
});

describe('listExamCountdowns', () => {
  function listDaysLeft(examDates: (string | null)[]) {
    const courses = examDates.map((examDate) => buildCourse({ examDate }));
    return listExamCountdowns(courses, TODAY).map(({ daysLeft }) => daysLeft);
  }

  test('orders upcoming exams nearest first, then passed exams most recent first', () => {
    expect(listDaysLeft(['2026-03-01', '2026-03-30', '2026-03-09', TODAY])).toEqual([
      0, 20, -1, -9,
    ]);
  });

  test('omits a course without an examDate', () => {
    expect(listDaysLeft([null, TODAY])).toEqual([0]);
  });
});

describe('formatCountdown', () => {
  test.each([
    [-1, 'Exam passed'],
    [0, 'Today'],
    [1, '1 day left'],
    [2, '2 days left'],
  ])('formats %i as "%s"', (daysLeft, expected) => {
    expect(formatCountdown(daysLeft)).toBe(expected);
  });
});

describe('getCountdownTone', () => {
  test.each([
    [-1, 'muted'],
    [0, 'danger'],
    [3, 'danger'],
    [4, 'teal'],
  ])('maps a daysLeft of %i to %s', (daysLeft, expected) => {
    const course = buildCourse({ color: 'teal' });
    expect(getCountdownTone({ course, examDate: TODAY, daysLeft })).toBe(expected);
  });
});

describe('isExamUrgent', () => {
  test('is false for a passed exam', () => {
    expect(isExamUrgent(-1)).toBe(false);
  });
});
