import {
  countMinutesBetween,
  formatClockTime,
  formatTimeRange,
  fromMinuteOfDay,
  getCurrentTime,
  isClockTime,
  toMinuteOfDay,
} from '@/lib/clockTime';
import { setTimeZone } from '@test/support/setTimeZone';

afterEach(() => {
  jest.useRealTimers();
});

test.each(['00:00', '08:07', '23:59'])('isClockTime accepts %s', (value) => {
  expect(isClockTime(value)).toBe(true);
});

test.each(['24:00', '09:60', '9:00', '09:00:00', '', 900, null])(
  'isClockTime rejects %j',
  (value) => {
    expect(isClockTime(value)).toBe(false);
  },
);

test.each([
  ['00:00', 0],
  ['08:07', 487],
  ['23:59', 1439],
])('converts between %s and minute %i', (time, minuteOfDay) => {
  expect(toMinuteOfDay(time)).toBe(minuteOfDay);
  expect(fromMinuteOfDay(minuteOfDay)).toBe(time);
});

test('fromMinuteOfDay stops at 23:59', () => {
  expect(fromMinuteOfDay(1440)).toBe('23:59');
});

test.each([
  ['09:00', '10:30', 90],
  ['10:00', '09:00', -60],
])('counts from %s to %s as %i minutes', (startTime, endTime, expected) => {
  expect(countMinutesBetween(startTime, endTime)).toBe(expected);
});

test.each([
  ['UTC', '10:00'],
  ['America/Los_Angeles', '03:00'],
  ['Africa/Cairo', '12:00'],
  ['Asia/Kathmandu', '15:45'],
  ['Pacific/Kiritimati', '00:00'],
])('getCurrentTime at 10:00 UTC in %s returns %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date('2026-03-08T10:00Z') });

  expect(getCurrentTime()).toBe(expected);
});

test.each([
  ['14:05', '24h', '14:05'],
  ['00:00', '12h', '12:00\u00A0AM'],
  ['11:59', '12h', '11:59\u00A0AM'],
  ['12:00', '12h', '12:00\u00A0PM'],
  ['14:05', '12h', '2:05\u00A0PM'],
] as const)('formats %s in the %s format as %s', (time, timeFormat, expected) => {
  expect(formatClockTime(time, timeFormat)).toBe(expected);
});

test('formatTimeRange formats both ends', () => {
  expect(formatTimeRange({ startTime: '09:00', endTime: '13:30' }, '12h')).toBe(
    '9:00\u00A0AM–1:30\u00A0PM',
  );
});
