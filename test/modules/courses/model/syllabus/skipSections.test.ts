import { skipSections } from '@/modules/courses/model/syllabus/skipSections';
import {
  createOutline,
  getSkipReasons,
} from '@test/modules/courses/model/syllabus/outlineFixtures';

function findSkipReasons(...texts: string[]): (string | null)[] {
  return getSkipReasons(skipSections(createOutline(...texts)));
}

test.each([
  ['## References', 'reference_section'],
  ['Objectives', 'objective_section'],
  ['Students will be able to:', 'objective_section'],
  ['Grading Scale', 'course_details'],
])('skips %j and the items below it', (title, expected) => {
  expect(findSkipReasons(title, '- First')).toEqual([expected, expected]);
});

test.each([
  ['a heading', ['# Networks']],
  ['a unit', ['Unit 1']],
  ['a contents title', ['Course Contents']],
  ['a shallower line after a blank line', ['', '1. Networks']],
])('ends a section at %s', (_, boundary) => {
  expect(findSkipReasons('Objectives:', '- To learn', ...boundary, '- DNS').at(-1)).toBeNull();
});

test('skips a contents title as a heading', () => {
  expect(findSkipReasons('Syllabus', 'DNS')).toEqual(['heading', null]);
});

test.each(['References', '3. References', '## Activities'])('keeps %j as a topic', (text) => {
  expect(findSkipReasons(text, 'Classes')).toEqual([null, null]);
});
