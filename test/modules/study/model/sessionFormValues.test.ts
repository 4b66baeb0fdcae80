import {
  getDefaultSessionDate,
  parseDurationText,
  toDurationText,
  toSessionFormValues,
  toSessionInput,
  validateSessionForm,
} from '@/modules/study/model/sessionFormValues';

const TODAY = '2026-03-10';
const fields = { date: TODAY, courseId: null, note: 'Past papers' };

describe('getDefaultSessionDate', () => {
  test.each([
    ['2026-03-02', '2026-03-08', '2026-03-08'],
    ['2026-03-09', '2026-03-15', TODAY],
    ['2026-03-16', '2026-03-22', TODAY],
  ])('for the week %s to %s returns %s', (start, end, expected) => {
    expect(getDefaultSessionDate({ start, end }, TODAY)).toBe(expected);
  });
});

describe('toDurationText', () => {
  test.each([
    [45, '', '45'],
    [120, '2', ''],
  ])('leaves the zero part of %i minutes blank', (totalMinutes, hours, minutes) => {
    expect(toDurationText(totalMinutes)).toEqual({ hours, minutes });
  });
});

describe('parseDurationText', () => {
  test('adds decimal hours and minutes over 59', () => {
    expect(parseDurationText({ hours: '1.5', minutes: '90' })).toBe(180);
  });
});

describe('toSessionFormValues', () => {
  test('splits minutes into two fields', () => {
    expect(toSessionFormValues({ ...fields, minutes: 90 })).toEqual({
      ...fields,
      hours: '1',
      minutes: '30',
    });
  });
});

describe('toSessionInput', () => {
  test('joins the two duration fields', () => {
    expect(toSessionInput({ ...fields, hours: '1', minutes: '30' })).toEqual({
      ...fields,
      minutes: 90,
    });
  });
});

describe('validateSessionForm', () => {
  const context = { courses: [], sessions: [], today: TODAY };

  test.each([
    ['1', '30', {}],
    ['', '', { minutes: 'Enter at least 1 minute' }],
    ['one', '30', { hours: 'Enter a number, like 1 or 1.5' }],
    ['1', '2.5', { minutes: 'Enter a whole number, like 30' }],
    ['24', '1', { hours: 'More than 24 h on this day' }],
    ['', '1441', { minutes: 'More than 24 h on this day' }],
  ])('for hours %j and minutes %j returns %j', (hours, minutes, expected) => {
    expect(validateSessionForm('new', { ...fields, hours, minutes }, context)).toEqual(expected);
  });
});
