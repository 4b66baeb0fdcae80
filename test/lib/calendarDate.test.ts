import dayjs from 'dayjs';
import germanLocale from 'dayjs/locale/de';
import persianLocale from 'dayjs/locale/fa';

import {
  addDays,
  countDaysUntil,
  getCurrentDate,
  getWeek,
  getWeekday,
  isCalendarDate,
  listWeekDates,
  toCalendarDate,
} from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/dateFormat';
import { setTimeZone } from '@test/support/setTimeZone';

/** Offsets are minutes east of UTC in January and July 2026. */
const TIME_ZONES = [
  { timeZone: 'UTC', offsets: [0, 0] },
  { timeZone: 'America/Los_Angeles', offsets: [-480, -420] },
  { timeZone: 'Africa/Cairo', offsets: [120, 180] },
  { timeZone: 'Asia/Kathmandu', offsets: [345, 345] },
  { timeZone: 'Pacific/Kiritimati', offsets: [840, 840] },
];

const CONSECUTIVE_DATES = [
  ['the start of daylight saving in Los Angeles', '2026-03-08', '2026-03-09'],
  ['the end of daylight saving in Los Angeles', '2026-11-01', '2026-11-02'],
  ['the skipped midnight in Cairo', '2026-04-23', '2026-04-24'],
  ['the 23-hour day in Cairo', '2026-04-24', '2026-04-25'],
  ['the end of daylight saving in Cairo', '2026-10-29', '2026-10-30'],
  ['the start of 29 February', '2028-02-28', '2028-02-29'],
  ['the end of 29 February', '2028-02-29', '2028-03-01'],
  ['the end of February in a common year', '2026-02-28', '2026-03-01'],
  ['New Year', '2026-12-31', '2027-01-01'],
];

function getOffsetMinutes(localDateTime: string) {
  return (Date.parse(`${localDateTime}Z`) - Date.parse(localDateTime)) / 60_000;
}

function setLocalTime(localDateTime: string) {
  jest.useFakeTimers({ now: new Date(localDateTime) });
}

afterEach(() => {
  jest.useRealTimers();
});

describe('isCalendarDate', () => {
  test.each(['2026-01-01', '2026-04-30', '2026-12-31', '2028-02-29', '2000-02-29'])(
    'accepts %s',
    (value) => {
      expect(isCalendarDate(value)).toBe(true);
    },
  );

  test.each(['2026-02-29', '2100-02-29', '2026-04-31', '2026-13-01', '2026-01-00'])(
    'rejects the impossible date %s',
    (value) => {
      expect(isCalendarDate(value)).toBe(false);
    },
  );

  test.each(['2026-3-1', '2026-03-10T00:00', '', 20260310, null])(
    'rejects the format of %j',
    (value) => {
      expect(isCalendarDate(value)).toBe(false);
    },
  );

  test('rejects the year 0026, which would be displayed as 1926', () => {
    expect(isCalendarDate('0026-03-20')).toBe(false);
  });
});

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, offsets }) => {
  beforeEach(() => setTimeZone(timeZone));

  test('local time has the UTC offsets of the zone', () => {
    expect(['2026-01-15T12:00', '2026-07-15T12:00'].map(getOffsetMinutes)).toEqual(offsets);
  });

  describe.each(CONSECUTIVE_DATES)('across %s', (_name, date, nextDate) => {
    test('counts one day in each direction', () => {
      expect([countDaysUntil(nextDate, date), countDaysUntil(date, nextDate)]).toEqual([1, -1]);
    });

    test('adds and subtracts one day', () => {
      expect([addDays(date, 1), addDays(nextDate, -1)]).toEqual([nextDate, date]);
    });

    test('changes the date at local midnight', () => {
      const midnightMs = Date.parse(`${nextDate}T00:00`);

      expect(toCalendarDate(new Date(midnightMs - 1))).toBe(date);
      expect(toCalendarDate(new Date(midnightMs))).toBe(nextDate);
    });
  });

  test.each([
    ['2026-03-10', '2026-03-10', 0],
    ['2026-03-10', '2026-03-20', 10],
    ['2028-01-01', '2029-01-01', 366],
  ])('counts from %s to %s as %i days', (today, date, expected) => {
    expect(countDaysUntil(date, today)).toBe(expected);
  });

  test.each([
    ['2026-03-08', '2026-03-02', '2026-03-08'],
    ['2026-03-09', '2026-03-09', '2026-03-15'],
    ['2026-03-15', '2026-03-09', '2026-03-15'],
    ['2026-04-24', '2026-04-20', '2026-04-26'],
    ['2028-02-29', '2028-02-28', '2028-03-05'],
    ['2027-01-01', '2026-12-28', '2027-01-03'],
  ])('the week of %s is %s to %s', (date, start, end) => {
    expect(getWeek(date)).toEqual({ start, end });
  });

  test('lists the seven dates of a week', () => {
    expect(listWeekDates('2026-10-26')).toEqual([
      '2026-10-26',
      '2026-10-27',
      '2026-10-28',
      '2026-10-29',
      '2026-10-30',
      '2026-10-31',
      '2026-11-01',
    ]);
  });

  test('numbers Monday to Sunday from 1 to 7', () => {
    expect(listWeekDates('2026-03-02').map(getWeekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('formats a date without shifting it', () => {
    expect(formatShortDate('2027-01-01', '2026-12-31')).toBe('Fri, 1 Jan 2027');
  });

  test('counts one day until tomorrow at 23:30', () => {
    setLocalTime('2026-03-10T23:30');

    expect(countDaysUntil('2026-03-11', getCurrentDate())).toBe(1);
  });

  test('starts a new week two minutes after Sunday 23:59', () => {
    setLocalTime('2026-03-15T23:59');
    expect(getWeek(getCurrentDate()).start).toBe('2026-03-09');

    jest.advanceTimersByTime(2 * 60_000);

    expect(getWeek(getCurrentDate()).start).toBe('2026-03-16');
  });
});

test('counts one day until tomorrow in Africa/Cairo on a day that starts at 01:00', () => {
  setTimeZone('Africa/Cairo');
  setLocalTime('2026-04-24T00:00');

  expect(new Date().getHours()).toBe(1);
  expect(countDaysUntil('2026-04-25', getCurrentDate())).toBe(1);
});

test('returns Monday in Pacific/Noumea while it is Sunday in UTC', () => {
  setTimeZone('Pacific/Noumea');
  jest.useFakeTimers({ now: new Date('2026-03-08T21:00Z') });

  expect(getCurrentDate()).toBe('2026-03-09');
  expect(getWeekday(getCurrentDate())).toBe(1);
});

describe('the week of Sunday 2026-03-15', () => {
  afterEach(() => {
    dayjs.locale('en');
  });

  test.each([
    ['Sunday', 'en'],
    ['Monday', germanLocale],
    ['Saturday', persianLocale],
  ])('is 9–15 March in a locale whose weeks start on %s', (_dayName, locale) => {
    dayjs.locale(locale);

    expect(getWeek('2026-03-15')).toEqual({ start: '2026-03-09', end: '2026-03-15' });
  });
});

test('keeps a date that is picked at 00:30 in Asia/Dhaka', () => {
  setTimeZone('Asia/Dhaka');

  expect(toCalendarDate(new Date('2026-03-20T00:30+06:00'))).toBe('2026-03-20');
});
