import { resolveDuplicates } from '@/modules/courses/model/syllabus/resolveDuplicates';
import { skipParents } from '@/modules/courses/model/syllabus/skipParents';
import { createOutline } from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  [
    'skips a repetition in another case',
    ['- DNS', '- dns'],
    { text: 'dns', skipReason: 'duplicate' },
  ],
  [
    'prefixes a repetition with its different parent',
    ['# HTML', '- Basics', '# CSS', '- Basics'],
    { text: 'CSS: Basics', skipReason: null },
  ],
  [
    'skips a repetition of a prefixed title',
    ['# HTML', '- Basics', '# CSS', '- Basics', '- Basics'],
    { text: 'Basics', skipReason: 'duplicate' },
  ],
  [
    'skips a repetition under an untitled unit',
    ['Unit 1', '- Basics', 'Unit 2', '- Basics'],
    { text: 'Basics', skipReason: 'duplicate' },
  ],
  [
    'keeps a topic that repeats a skipped line',
    ['# DNS', '- DNS'],
    { text: 'DNS', skipReason: null },
  ],
])('%s', (_, texts, expected) => {
  const lines = skipParents(createOutline(...texts));

  expect(resolveDuplicates(lines).at(-1)).toMatchObject(expected);
});
