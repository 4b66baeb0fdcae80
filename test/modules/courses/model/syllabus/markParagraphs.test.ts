import { markParagraphs } from '@/modules/courses/model/syllabus/markParagraphs';
import { createOutline } from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  ['without an adjacent plain line', ['HTML, CSS, Git']],
  ['with a final full stop', ['HTML, CSS, Git.', 'Hosting']],
  [
    'that fills a line',
    ['Cells and ranges, Common functions, Sorting and filtering, Pivot tables', 'Charts'],
  ],
])('marks a list %s', (_, texts) => {
  expect(markParagraphs(createOutline(...texts))[0]?.kind).toBe('paragraph');
});

test.each([
  ['a short list beside a plain line', ['Cables, plugs, and sockets', 'Hubs']],
  ['a line with one separator', ['HTML, CSS.']],
  ['an item', ['- HTML, CSS, Git.']],
])('does not mark %s', (_, texts) => {
  const lines = createOutline(...texts);

  expect(markParagraphs(lines)).toEqual(lines);
});

test('does not read the dot of a final "etc." as a full stop', () => {
  expect(markParagraphs(createOutline('Units: px, em, rem, etc.', 'Grid'))[0]?.kind).toBe('plain');
});
