import { skipDetailLines } from '@/modules/courses/model/syllabus/skipDetailLines';
import {
  createOutline,
  getSkipReasons,
} from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  ['3 0 0 3', 'no_words'],
  ['- https://example.com/notes', 'link'],
  ['Page 2 of 6', 'course_details'],
  ['TOTAL : 45 PERIODS', 'course_details'],
  ['Course Code: IT204', 'course_details'],
  ['Office Hours: Monday', 'course_details'],
  ['Email: office@example.com', 'course_details'],
  ['NETWORKS L T P C', 'course_details'],
  ['Internal Marks: 40', 'course_details'],
  ['Fee: $120', 'course_details'],
  ['9 Hours', 'course_details'],
])('skips %j as %s', (text, expected) => {
  expect(getSkipReasons(skipDetailLines(createOutline(text)))).toEqual([expected]);
});

test.each(['UNIT II', 'Total cost of ownership', 'Page 1 rankings', 'Email: SMTP', 'Time: NTP'])(
  'keeps %j',
  (text) => {
    expect(getSkipReasons(skipDetailLines(createOutline(text)))).toEqual([null]);
  },
);
