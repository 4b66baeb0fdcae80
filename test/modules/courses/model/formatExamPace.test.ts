import { formatExamPace } from '@/modules/courses/model/formatExamPace';

function buildCounts(remainingCount: number, completed = 3) {
  return {
    total: remainingCount + completed,
    not_started: 0,
    in_progress: remainingCount,
    completed,
  };
}

test.each([
  [5, 10, '5 topics left · 4 a week to finish'],
  [5, 7, '5 topics left · 5 a week to finish'],
  [5, 6, '5 topics left · 1 a day to finish'],
  [5, 4, '5 topics left · 2 a day to finish'],
  [5, 1, '5 topics left · 5 a day to finish'],
  [5, 0, '5 topics left'],
  [1, 100, '1 topic left · 1 a week to finish'],
  [0, 10, 'All topics completed'],
])('formats %i remaining topics and %i days as "%s"', (remainingCount, daysLeft, expected) => {
  expect(formatExamPace(buildCounts(remainingCount), daysLeft)).toBe(expected);
});

test('reports a course without topics', () => {
  expect(formatExamPace(buildCounts(0, 0), 10)).toBe('No topics');
});

test('returns undefined for a passed exam', () => {
  expect(formatExamPace(buildCounts(5), -1)).toBeUndefined();
});
