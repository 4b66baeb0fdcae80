import { markPlainHeadings } from '@/modules/courses/model/syllabus/markPlainHeadings';
import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import { createOutline } from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  ['an isolated line', ['Services', '', 'DNS', 'FTP']],
  ['a numbered line', ['1. Services', 'DNS', 'FTP']],
])('marks %s above a block of plain lines', (_, texts) => {
  expect(markPlainHeadings(createOutline(...texts))[0]?.level).toBe(OUTLINE_LEVELS.label);
});

test.each([
  ['a double-spaced list', ['Mail', '', 'DNS', '', 'FTP']],
  ['the last line of a block', ['SSH', 'Mail', '', 'DNS', 'FTP']],
  ['a numbered line above one plain line', ['1. Mail', 'Sending messages', '2. DNS']],
  ['a numbered line above a separate block', ['1. Mail', '', 'DNS', 'FTP']],
])('keeps %s', (_, texts) => {
  const lines = createOutline(...texts);

  expect(markPlainHeadings(lines)).toEqual(lines);
});
