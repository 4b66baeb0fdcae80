import { skipPreamble } from '@/modules/courses/model/syllabus/skipPreamble';
import { createOutline } from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  ['a unit', ['Unit 1: DNS']],
  ['a longer list of items', ['1. DNS', '2. FTP']],
])('skips a plain line above %s', (_, texts) => {
  expect(skipPreamble(createOutline('Sample Polytechnic', ...texts))[0]?.skipReason).toBe(
    'course_details',
  );
});

test.each([
  ['without units or items', ['DNS', 'FTP']],
  ['above a shorter list of items', ['DNS', 'FTP', 'Mail', '- SMTP', '- IMAP']],
])('keeps plain lines %s', (_, texts) => {
  const lines = createOutline(...texts);

  expect(skipPreamble(lines)).toEqual(lines);
});

test('skips a heading above the first unit', () => {
  const lines = createOutline('## Networks', '## Unit 1: DNS');

  expect(skipPreamble(lines)[0]?.skipReason).toBe('course_details');
});
