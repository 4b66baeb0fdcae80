import { markBareNumbers } from '@/modules/courses/model/syllabus/markBareNumbers';
import { createOutline } from '@test/modules/courses/model/syllabus/outlineFixtures';

test('marks consecutive numbers as items across the lines between them', () => {
  expect(markBareNumbers(createOutline('01 Links', 'Anchors', '02 Speed'))).toMatchObject([
    { kind: 'item', marker: '01', text: 'Links' },
    { kind: 'plain', text: 'Anchors' },
    { kind: 'item', marker: '02', text: 'Speed' },
  ]);
});

test('continues a sequence of punctuated numbers', () => {
  expect(markBareNumbers(createOutline('4. Links', '5 Speed'))[1]?.text).toBe('Speed');
});

test.each([
  ['out of sequence', ['7 OSI layers', '4 Ps of marketing']],
  ['of three digits', ['301 redirects', '302 redirects']],
  ['inside a word', ['2D graphics', '3D graphics']],
])('keeps numbers %s', (_, texts) => {
  const lines = createOutline(...texts);

  expect(markBareNumbers(lines)).toEqual(lines);
});
