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

test.each([
  ['bullets', ['1. Course Outcomes', '- Build a site', '2. Networks']],
  ['its own numbering', ['2. Course Outcomes', '1. Build a site', '3. Networks']],
  ['indented bullets', ['- Objectives:', '  - Build a site', '- Networks']],
])('skips a section with a list item as its title and %s', (_, texts) => {
  expect(findSkipReasons(...texts)).toEqual(['objective_section', 'objective_section', null]);
});

test('ends a section at the title of a paragraph of topics', () => {
  expect(
    findSkipReasons('Objectives:', 'To learn.', 'Services', 'DNS, FTP, Mail').slice(2),
  ).toEqual([null, null]);
});

test('keeps a book title and its authors in a reference section', () => {
  expect(findSkipReasons('Text Books', 'Networks', 'A. Writer, Sample Press, 2020').at(-1)).toBe(
    'reference_section',
  );
});

test('keeps an item that is named like a section and has no body', () => {
  expect(findSkipReasons('- Table of contents', '- Mail merge')).toEqual([null, null]);
});
