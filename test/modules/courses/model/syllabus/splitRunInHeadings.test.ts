import { splitRunInHeadings } from '@/modules/courses/model/syllabus/splitRunInHeadings';
import { createOutline, getTexts } from '@test/modules/courses/model/syllabus/outlineFixtures';

test('separates an upper-case title and its hours from the topics', () => {
  expect(splitRunInHeadings(createOutline('UNIT V SERVICES 9 Mail – DNS – FTP'))).toMatchObject([
    { kind: 'unit', text: 'SERVICES' },
    { kind: 'paragraph', text: 'Mail – DNS – FTP' },
  ]);
});

test('keeps a title that contains a number', () => {
  expect(getTexts(splitRunInHeadings(createOutline('WINDOWS 11 Setup')))).toEqual([
    'WINDOWS 11 Setup',
  ]);
});
