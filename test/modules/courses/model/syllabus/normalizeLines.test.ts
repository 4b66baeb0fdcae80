import { normalizeLines } from '@/modules/courses/model/syllabus/normalizeLines';

test.each(['\n', '\r', '\r\n', '\f', '\u2028', '\u2029'])(
  'splits at line break %j',
  (lineBreak) => {
    expect(normalizeLines(`DNS${lineBreak}FTP`)).toEqual(['DNS', 'FTP']);
  },
);

test.each([
  ['deletes invisible characters', '\uFEFFKey\u200Bwords\u200E', 'Keywords'],
  ['keeps zero-width joiners', 'a\u200Cb\u200Dc', 'a\u200Cb\u200Dc'],
  ['replaces non-breaking spaces', 'Link\u00A0audits', 'Link audits'],
  ['removes Markdown emphasis and code', '**Bold** *italic* `code`', 'Bold italic code'],
  [
    'keeps asterisks and underscores that are not emphasis',
    'a * b * c, __init__',
    'a * b * c, __init__',
  ],
  ['reduces a Markdown link to its text', '[Sitemaps](week2.md)', 'Sitemaps'],
  ['turns tree branches into indentation', '│ └─ RAM', '     RAM'],
  ['unquotes a spreadsheet cell', '1\t"The ""alt"" text"\t2', '1\tThe "alt" text\t2'],
  ['keeps a multi-line cell on one line', '1\t"DNS\nFTP"', '1\tDNS\vFTP'],
  ['keeps quotes around part of a line', '"this" and "super"', '"this" and "super"'],
])('%s', (_, text, expected) => {
  expect(normalizeLines(text)).toEqual([expected]);
});

test('returns CSV rows as unquoted tab-separated cells', () => {
  expect(normalizeLines('No,Topic\r\n1,"DNS, FTP"')).toEqual(['No\tTopic', '1\tDNS, FTP']);
});
