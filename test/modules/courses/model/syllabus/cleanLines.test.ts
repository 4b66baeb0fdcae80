import { cleanLines } from '@/modules/courses/model/syllabus/cleanLines';
import { createOutline } from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  ['cleans a topic', '1. DNS (2 hours)', { text: 'DNS', skipReason: null }],
  ['titles an untitled unit with its label', 'UNIT II', { text: 'UNIT II', skipReason: 'heading' }],
  ['skips a title without a letter', '- 2020.', { text: '2020', skipReason: 'no_words' }],
])('%s', (_, text, expected) => {
  expect(cleanLines(createOutline(text))).toMatchObject([expected]);
});
