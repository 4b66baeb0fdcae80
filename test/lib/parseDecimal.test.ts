import { parseDecimal } from '@/lib/parseDecimal';

test.each([
  ['0', 0],
  ['168', 168],
  ['7.5', 7.5],
  ['7,5', 7.5],
  [' 7.25 ', 7.25],
  ['7.', 7],
  ['.5', 0.5],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['Arabic', '٧٫٥'],
  ['Persian', '۷٫۵'],
  ['Devanagari', '७.५'],
  ['Bengali', '৭.৫'],
  ['full-width', '７．５'],
])('parses %s digits', (_script, text) => {
  expect(parseDecimal(text)).toBe(7.5);
});

test.each(['', ' ', '.', '-1', '1e2', '0x10', '1,000', '1.2.3', '1 0', '7 h', 'Infinity'])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
