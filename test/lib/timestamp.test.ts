import { getCurrentTimestamp, isTimestamp } from '@/lib/timestamp';
import { setTimeZone } from '@test/support/setTimeZone';

afterEach(() => {
  jest.useRealTimers();
});

test.each(['2026-03-10T09:00:00.000Z', '2028-02-29T23:59:59Z'])(
  'isTimestamp accepts %s',
  (value) => {
    expect(isTimestamp(value)).toBe(true);
  },
);

test.each([
  '2026-02-30T09:00:00.000Z',
  '2026-03-10T25:00:00.000Z',
  '2026-03-10T09:00:00',
  '2026-03-10',
  'Lab 2',
  '',
  0,
  null,
])('isTimestamp rejects %j', (value) => {
  expect(isTimestamp(value)).toBe(false);
});

test('getCurrentTimestamp returns UTC in any time zone', () => {
  setTimeZone('Asia/Kathmandu');
  jest.useFakeTimers({ now: new Date('2026-03-10T05:45') });

  expect(getCurrentTimestamp()).toBe('2026-03-10T00:00:00.000Z');
});
