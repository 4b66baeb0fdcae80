import { getNoteSequence, listCourseNotes, sortNotes } from '@/modules/notes/model/noteOrder';
import { buildNote } from '@test/support/recordBuilders';

const oldest = buildNote({ classDate: '2026-03-01', createdAt: '2026-03-09T08:00:00.000Z' });
const middle = buildNote({ classDate: '2026-03-02', createdAt: '2026-03-02T08:00:00.000Z' });
const newest = buildNote({ classDate: '2026-03-02', createdAt: '2026-03-02T09:00:00.000Z' });
const notes = [middle, buildNote({ courseId: 'seo201' }), oldest, newest];

describe('sortNotes', () => {
  test('orders a copy by classDate, then createdAt, newest first', () => {
    expect(sortNotes(Object.freeze([middle, oldest, newest]))).toEqual([newest, middle, oldest]);
  });
});

describe('listCourseNotes', () => {
  test('leaves out other courses', () => {
    expect(listCourseNotes(notes, 'net101')).toEqual([newest, middle, oldest]);
  });
});

describe('getNoteSequence', () => {
  test.each([
    [1, oldest, undefined, middle],
    [2, middle, oldest, newest],
    [3, newest, middle, undefined],
  ])('locates note %i of its course', (noteNumber, note, previousNote, nextNote) => {
    expect(getNoteSequence(notes, note)).toEqual({
      noteNumber,
      noteCount: 3,
      previousNote,
      nextNote,
    });
  });
});
