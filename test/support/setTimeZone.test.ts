import { setTimeZone } from '@test/support/setTimeZone';

const INSTANT = '2026-01-15T12:00:00.000Z';
const initialOffsetMinutes = new Date(INSTANT).getTimezoneOffset();

afterEach(() => {
  jest.useRealTimers();
});

test('changes the local time zone', () => {
  setTimeZone('Asia/Kathmandu');

  expect(new Date(INSTANT).getTimezoneOffset()).toBe(-345);
});

test('changes the local time zone under fake timers', () => {
  jest.useFakeTimers({ now: new Date(INSTANT) });
  setTimeZone('Pacific/Kiritimati');

  expect(new Date().getHours()).toBe(2);
});

test('starts a test in the initial time zone', () => {
  expect(new Date(INSTANT).getTimezoneOffset()).toBe(initialOffsetMinutes);
});

test('throws for an unknown name', () => {
  expect(() => setTimeZone('Invalid/Zone')).toThrow('Invalid/Zone');
});
