import { skipParents } from '@/modules/courses/model/syllabus/skipParents';
import { skipProse } from '@/modules/courses/model/syllabus/skipProse';
import {
  createOutline,
  getSkipReasons,
} from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  ['# Services', '## DNS'],
  ['Module 1: Services', 'Lesson 1: DNS'],
  ['Services:', 'DNS'],
  ['1. Services', '- DNS'],
  ['- Services', '  1. DNS'],
])('skips %j as the parent of %j', (text, nextText) => {
  expect(getSkipReasons(skipParents(createOutline(text, nextText)))).toEqual(['heading', null]);
});

test.each([
  ['Unit 1: FTP', 'Unit 2: DNS'],
  ['- FTP', ' - DNS'],
  ['  1. FTP', '- DNS'],
])('keeps %j above %j', (text, nextText) => {
  expect(getSkipReasons(skipParents(createOutline(text, nextText)))).toEqual([null, null]);
});

test('sets parentTitle to the title of the nearest shallower line', () => {
  const lines = skipParents(createOutline('# Web (4 hours)', '1. CSS', '- Grid', '2. HTML'));

  expect(lines.map((line) => line.parentTitle)).toEqual([null, 'Web', 'CSS', 'Web']);
});

test.each([
  ['skips a heading above prose when another heading holds topics', '- DNS', 'heading'],
  ['keeps a heading above prose when no heading holds topics', 'You will set up DNS.', null],
])('%s', (_, body, expected) => {
  const lines = skipProse(createOutline('## First', 'You will build a site.', '## Second', body));

  expect(skipParents(lines)[0]?.skipReason).toBe(expected);
});

test('skips a label above prose', () => {
  const lines = skipProse(createOutline('Closing remarks:', 'You will build a site.'));

  expect(skipParents(lines)[0]?.skipReason).toBe('heading');
});
