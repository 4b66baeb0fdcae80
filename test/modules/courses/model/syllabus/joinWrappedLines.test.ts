import { joinWrappedLines } from '@/modules/courses/model/syllabus/joinWrappedLines';
import { createOutline, getTexts } from '@test/modules/courses/model/syllabus/outlineFixtures';

const FULL_LINE = 'Writing a yearly maintenance plan for a small office that has no resident';
const FULL_LIST_LINE = 'Cells and ranges, Common functions, Sorting and filtering, Conditional';

test.each([
  ['after a comma', '- SATA,', 'NVMe', 'SATA, NVMe'],
  ['after a connective', '- Types of', 'RAM', 'Types of RAM'],
  ['a hyphenated word without a space', 'On-', 'site visits', 'On-site visits'],
  ['lower case to a full line', FULL_LINE, 'technician', `${FULL_LINE} technician`],
  [
    'upper case to a full line with separators',
    FULL_LIST_LINE,
    'Formats',
    `${FULL_LIST_LINE} Formats`,
  ],
  ['a line that starts with a wrapped dash', 'DNS – FTP', '– SSH', 'DNS – FTP – SSH'],
])('joins %s', (_, text, nextText, expected) => {
  expect(getTexts(joinWrappedLines(createOutline(text, nextText)))).toEqual([expected]);
});

test.each([
  ['short lines', ['Loops', 'arrays']],
  ['after a full stop', [`${FULL_LINE}.`, 'arrays']],
  ['across a blank line', ['SATA,', '', 'NVMe']],
  ['to a heading', ['# Drives -', 'NVMe']],
  ['an item', ['SATA,', '- NVMe']],
  ['a section title', [FULL_LIST_LINE, 'Text Books']],
])('does not join %s', (_, texts) => {
  expect(joinWrappedLines(createOutline(...texts))).toHaveLength(2);
});

test('keeps a labelled line apart from the full line above it', () => {
  const texts = [
    'Cabling: Twisted pair, Coaxial cable, Optical fibre, Connectors, Patch panels',
    'Routing: Static routes',
  ];

  expect(getTexts(joinWrappedLines(createOutline(...texts)))).toEqual(texts);
});
