import { nestUnmarkedLists } from '@/modules/courses/model/syllabus/nestUnmarkedLists';
import { createOutline } from '@test/modules/courses/model/syllabus/outlineFixtures';

test('turns plain lines directly below a numbered item into items', () => {
  const lines = nestUnmarkedLists(createOutline('1. Services', 'DNS', 'FTP', '', 'Security'));

  expect(lines.map((line) => line.kind)).toEqual(['item', 'item', 'item', 'plain']);
});

test.each([
  ['a single plain line', ['1. DNS', 'Security', '1. Firewalls']],
  ['plain lines below a bullet', ['- Services', 'DNS', 'FTP']],
])('keeps %s', (_, texts) => {
  const lines = createOutline(...texts);

  expect(nestUnmarkedLists(lines)).toEqual(lines);
});
