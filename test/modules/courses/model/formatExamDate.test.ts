import { formatExamDate } from '@/modules/courses/model/formatExamDate';
import { buildCourse } from '@test/support/recordBuilders';

test.each([
  [null, 'No exam date'],
  ['2026-03-20', 'Exam Fri, 20 Mar'],
  ['2027-01-08', 'Exam Fri, 8 Jan 2027'],
])('formats %s as "%s"', (examDate, expected) => {
  expect(formatExamDate(buildCourse({ examDate }), '2026-03-10')).toBe(expected);
});
