import { skipProse } from '@/modules/courses/model/syllabus/skipProse';
import {
  createOutline,
  getSkipReasons,
} from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  'This course covers HTML, CSS and Git.',
  'Students will build a site.',
  'Any editor may be used.',
])('skips %j', (text) => {
  expect(getSkipReasons(skipProse(createOutline(text)))).toEqual(['course_details']);
});

test.each(['Why we build networks', '- Tools you should know'])('keeps %j', (text) => {
  expect(getSkipReasons(skipProse(createOutline(text)))).toEqual([null]);
});
