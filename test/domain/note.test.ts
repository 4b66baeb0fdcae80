import { isNote, normalizeNote, validateNote, type NoteInput } from '@/domain/note';
import { buildCourse, buildNote, COURSE_ID } from '@test/support/recordBuilders';

function validateFields(fields: Partial<NoteInput>) {
  return validateNote(buildNote(fields), [buildCourse()]);
}

test('normalizeNote trims the text and keeps line breaks only in the summary', () => {
  expect(normalizeNote(buildNote({ title: ' a\nb ', summary: ' a\nb ' }))).toEqual({
    courseId: COURSE_ID,
    classDate: '2026-03-05',
    title: 'a b',
    summary: 'a\nb',
  });
});

describe('validateNote', () => {
  test('accepts a blank summary', () => {
    expect(validateFields({ summary: ' ' })).toEqual({});
  });

  test.each([
    ['courseId', '', 'Choose a course'],
    ['classDate', '2026-02-30', 'Choose a date'],
    ['title', ' ', 'Enter a title'],
  ])('rejects %s %j', (field, value, message) => {
    expect(validateFields({ [field]: value })).toEqual({ [field]: message });
  });

  test.each([
    ['title', 150],
    ['summary', 10_000],
  ])('limits %s to %i characters after trimming', (field, maxLength) => {
    expect(validateFields({ [field]: ` ${'a'.repeat(maxLength)} ` })).toEqual({});
    expect(validateFields({ [field]: 'a'.repeat(maxLength + 1) })).toEqual({
      [field]: expect.stringContaining('characters or fewer'),
    });
  });
});

describe('isNote', () => {
  test('accepts a valid note', () => {
    expect(isNote(buildNote())).toBe(true);
  });

  test.each([
    { id: '' },
    { courseId: null },
    { classDate: '2026-02-30' },
    { title: '' },
    { summary: null },
    { createdAt: '' },
    { updatedAt: null },
  ])('rejects %p', (fields) => {
    expect(isNote({ ...buildNote(), ...fields })).toBe(false);
  });
});
