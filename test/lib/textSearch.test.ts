import fc from 'fast-check';

import { containsAllTerms, foldText, parseSearchTerms, splitByMatches } from '@/lib/textSearch';

function isMatch(query: string, text: string) {
  return containsAllTerms(foldText(text), parseSearchTerms(query));
}

test.each([
  ['', 'Subnetting'],
  ['c++', 'Pointers in C++'],
  ['(', 'DNS (recap)'],
  [' SUBNET ', 'Subnetting basics'],
  ['video', 'Vidéo'],
  ['vidéo', 'Video'],
  ['video', 'Vide\u0301o'],
  ['tieng viet', 'Tiếng Việt'],
  ['duong', 'Đường'],
  ['lodz', 'Łódź'],
  ['sok', 'Søk'],
  ['mask subnet', 'The subnet and its mask'],
  ['сеть', 'СЕТЬ'],
  ['ΚΟΣ', 'κοσμος'],
  ['ışık', 'IŞIK'],
  ['internet', 'İnternet'],
  ['\u00B5c', '\u00B5c101'.toUpperCase()],
])('%j matches %j', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['c++', 'Pointers in C'],
  ['.*', 'Subnetting'],
  ['mask subnet', 'Subnetting'],
  ['мои', 'мой'],
  ['कल', 'काल'],
])('%j does not match %j', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

test('parseSearchTerms removes blank and repeated terms', () => {
  expect(parseSearchTerms(' DNS\tdns  zone ')).toEqual(['dns', 'zone']);
});

describe('splitByMatches', () => {
  test('marks every occurrence and keeps the original spelling', () => {
    expect(splitByMatches('Vidéo or VIDEO', ['video'])).toEqual([
      { text: 'Vidéo', isMatch: true },
      { text: ' or ', isMatch: false },
      { text: 'VIDEO', isMatch: true },
    ]);
  });

  test('merges overlapping matches', () => {
    expect(splitByMatches('subnet', ['subn', 'net'])).toEqual([{ text: 'subnet', isMatch: true }]);
  });

  test('stays aligned after a letter whose lower case is longer', () => {
    expect(splitByMatches('İİ DNS', ['dns']).at(-1)).toEqual({ text: 'DNS', isMatch: true });
  });

  test('preserves every character of any text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const segments = splitByMatches(text, parseSearchTerms(text.slice(2, 4)));

      expect(segments.map((segment) => segment.text).join('')).toBe(text.normalize());
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
