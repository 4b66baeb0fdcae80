import {
  createSyllabusReview,
  getReviewItemError,
  isFoundTopic,
  type ReviewItem,
} from '@/modules/courses/model/syllabusReview';
import { buildTopic } from '@test/support/recordBuilders';

const ITEM: ReviewItem = {
  id: '0',
  title: 'Routing',
  skipReason: null,
  isInCourse: false,
  isSelected: true,
};

describe('createSyllabusReview', () => {
  test('selects topics and leaves skipped lines unselected, in source order', () => {
    expect(createSyllabusReview('Routing\nhttps://example.com\nDNS', [])).toMatchObject({
      items: [ITEM, { skipReason: 'link', isSelected: false }, { title: 'DNS', isSelected: true }],
    });
  });

  test('recognizes a topic of the course despite case, accents and spacing', () => {
    const courseTopics = [buildTopic({ title: 'VIDÉO   editing' })];
    expect(createSyllabusReview('Video editing', courseTopics)).toMatchObject({
      items: [{ isInCourse: true, isSelected: false }],
    });
  });

  test.each([
    ['blank text', ' \n', 'No topics found. Try one topic on each line.'],
    ['only skipped lines', 'https://example.com', 'No topics found. Try one topic on each line.'],
    [
      '50,001 characters',
      'a'.repeat(50_001),
      'This is over 50,000 characters. Paste it in smaller parts.',
    ],
    [
      '501 topics',
      Array.from({ length: 501 }, (_, index) => `- Protocol P${index}`).join('\n'),
      'This is too long. Paste up to 500 topics at a time.',
    ],
  ])('rejects %s', (_description, text, message) => {
    expect(createSyllabusReview(text, [])).toEqual({ status: 'rejected', message });
  });
});

describe('isFoundTopic', () => {
  test('is true for an unselected topic', () => {
    expect(isFoundTopic({ ...ITEM, isSelected: false })).toBe(true);
  });

  test('is false for a selected skipped line', () => {
    expect(isFoundTopic({ ...ITEM, skipReason: 'heading' })).toBe(false);
  });
});

describe('getReviewItemError', () => {
  const longItem = { ...ITEM, title: 'a'.repeat(151) };

  test('returns the title error of a selected item', () => {
    expect(getReviewItemError(longItem)).toBe('Use 150 characters or fewer (now 151)');
  });

  test('ignores an unselected item', () => {
    expect(getReviewItemError({ ...longItem, isSelected: false })).toBeUndefined();
  });
});
