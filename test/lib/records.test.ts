import { findById, indexById, insertRecord, removeRecord, upsertRecord } from '@/lib/records';

const first = { id: 'a', value: 1 };
const second = { id: 'b', value: 2 };
const third = { id: 'c', value: 3 };
/** Frozen, so that a function that mutates its argument throws. */
const records = Object.freeze([first, second]);

test('findById returns the record with the ID', () => {
  expect(findById(records, 'b')).toBe(second);
});

test.each(['unknown', null, undefined])('findById returns undefined for %s', (id) => {
  expect(findById(records, id)).toBeUndefined();
});

test('indexById maps each ID to its record', () => {
  expect(Object.fromEntries(indexById(records))).toEqual({ a: first, b: second });
});

test('upsertRecord appends a record with a new ID', () => {
  expect(upsertRecord(records, third)).toEqual([first, second, third]);
});

test('upsertRecord replaces a record at its index', () => {
  expect(upsertRecord(records, { id: 'a', value: 9 })).toEqual([{ id: 'a', value: 9 }, second]);
});

test('insertRecord inserts at the index', () => {
  expect(insertRecord(records, third, 1)).toEqual([first, third, second]);
});

test('insertRecord appends when the index is past the end', () => {
  expect(insertRecord(records, third, 9)).toEqual([first, second, third]);
});

test('removeRecord removes only the record', () => {
  expect(removeRecord(records, first)).toEqual([second]);
});
