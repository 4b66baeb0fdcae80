import { markParagraphs } from '@/modules/courses/model/syllabus/markParagraphs';
import { splitTopicLists } from '@/modules/courses/model/syllabus/splitTopicLists';
import { createOutline, getTexts } from '@test/modules/courses/model/syllabus/outlineFixtures';

function splitText(text: string): string[] {
  return getTexts(splitTopicLists(markParagraphs(createOutline(text))));
}

test.each([
  ['splits at commas and semicolons', 'A, B; C', ['A', 'B', 'C']],
  ['keeps commas between dashes', 'A – B, C – D', ['A', 'B, C', 'D']],
  [
    'keeps dashes among many commas',
    'A - B, C - D, E, F, G, H',
    ['A - B', 'C - D', 'E', 'F', 'G', 'H'],
  ],
  ['splits between sentences', 'A, B, C. D', ['A', 'B', 'C', 'D']],
  ['strips a leading conjunction', 'A, B, and C', ['A', 'B', 'C']],
  ['drops "etc."', 'A, B, etc.', ['A', 'B']],
  [
    'splits at bare hyphens',
    'Paging-swapping-caching-off-line storage-backups',
    ['Paging', 'swapping', 'caching', 'off-line storage', 'backups'],
  ],
  [
    'keeps a labelled list between semicolons',
    'A; B: c, d, e, f, g; H, I',
    ['A', 'B: c, d, e, f, g', 'H', 'I'],
  ],
  [
    'keeps verbs with their shared object',
    'Fonts, Opening, saving and closing files, Tables',
    ['Fonts', 'Opening, saving and closing files', 'Tables'],
  ],
  ['keeps a short item whole', '- A, B, C', ['A, B, C']],
  ['keeps a short unit title whole', 'Unit 1: A, B, C', ['A, B, C']],
])('%s', (_, text, expected) => {
  expect(splitText(text)).toEqual(expected);
});

test('splits an item that is too long for a title', () => {
  const title = 'A'.repeat(80);

  expect(splitText(`- ${title}, ${title}`)).toEqual([title, title]);
});

test('splits an overlong topic at bare hyphens when it has many', () => {
  const titles = Array.from({ length: 5 }, () => 'a'.repeat(40));

  expect(splitText(titles.join('-'))).toEqual(titles);
});

test('keeps an overlong topic whole when it has few hyphens', () => {
  const title = `On-page and off-page ${'a'.repeat(150)}`;

  expect(splitText(title)).toEqual([title]);
});
