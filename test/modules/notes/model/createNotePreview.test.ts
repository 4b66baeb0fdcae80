import { createNotePreview } from '@/modules/notes/model/createNotePreview';

const LONG_TEXT = 'Some earlier words. '.repeat(20);

describe('createNotePreview', () => {
  test('joins lines with one space', () => {
    expect(createNotePreview('First\n\n  second', [])).toBe('First second');
  });

  test.each([
    ['there is no term', []],
    ['no term matches', ['mask']],
    ['the match is near the start', ['earlier']],
  ])('returns the first 200 characters when %s', (_condition, terms) => {
    expect(createNotePreview(LONG_TEXT, terms)).toBe(LONG_TEXT.slice(0, 200));
  });

  test('starts at a word shortly before the earliest match', () => {
    expect(createNotePreview(`${LONG_TEXT}Subnet and mask`, ['mask', 'subnet'])).toBe(
      '…Some earlier words. Subnet and mask',
    );
  });

  test('finds the match after decomposed accents', () => {
    expect(createNotePreview(`${'vide\u0301o '.repeat(300)}mask`, ['mask'])).toBe(
      '…vidéo vidéo vidéo mask',
    );
  });

  test('starts near the match in text without spaces', () => {
    expect(createNotePreview(`${'网'.repeat(300)}掩码`, ['掩码'])).toBe(`…${'网'.repeat(24)}掩码`);
  });

  test('does not split a surrogate pair', () => {
    expect(createNotePreview(`a${'📚'.repeat(150)}`, [])).toBe(`a${'📚'.repeat(99)}`);
  });
});
