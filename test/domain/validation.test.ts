import {
  findFirstError,
  hasErrors,
  normalizeLine,
  normalizeMultilineText,
  validateText,
} from '@/domain/validation';

test.each([
  ['surrounding spaces', ' \u00A0DNS ', 'DNS'],
  ['line breaks and tabs', 'DNS\r\n\tzones', 'DNS zones'],
  ['zero-width spaces', '\u200B \u200B', ''],
])('normalizeLine removes %s', (_name, text, expected) => {
  expect(normalizeLine(text)).toBe(expected);
});

test('normalizeMultilineText trims and converts line endings to LF', () => {
  expect(normalizeMultilineText('\n a\r\n\r\n  b\rc \n')).toBe('a\n\n  b\nc');
});

describe('validateText', () => {
  test('accepts blank optional text', () => {
    expect(validateText('', { maxLength: 5 })).toBeUndefined();
  });

  test('rejects blank required text', () => {
    expect(validateText('', { maxLength: 5, requiredMessage: 'Required' })).toBe('Required');
  });

  test('names the limit and the length of text that is too long', () => {
    expect(validateText('a'.repeat(1001), { maxLength: 1000 })).toBe(
      'Use 1,000 characters or fewer (now 1,001)',
    );
  });
});

test('findFirstError skips valid fields', () => {
  expect(findFirstError({ code: undefined, name: 'First', room: 'Second' })).toBe('First');
});

test('hasErrors counts only fields with a message', () => {
  expect([{}, { code: undefined }, { code: 'Required' }].map(hasErrors)).toEqual([
    false,
    false,
    true,
  ]);
});

test('validateText treats text of only invisible characters as blank', () => {
  const rule = { maxLength: 10, requiredMessage: 'Enter a title' };
  expect(validateText('\u200E \u2060', rule)).toBe('Enter a title');
});
