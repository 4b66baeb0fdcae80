import {
  findLastRoom,
  getDefaultEndTime,
  shiftEndTime,
} from '@/modules/timetable/model/slotDefaults';
import { buildSlot } from '@test/support/recordBuilders';

describe('getDefaultEndTime', () => {
  test.each([
    ['09:15', '10:15'],
    ['23:00', '23:59'],
  ])('ends a class from %s at %s', (startTime, expected) => {
    expect(getDefaultEndTime(startTime)).toBe(expected);
  });
});

describe('shiftEndTime', () => {
  test('keeps the duration', () => {
    expect(shiftEndTime({ startTime: '09:00', endTime: '09:45' }, '08:07')).toBe('08:52');
  });

  test('stops before midnight', () => {
    expect(shiftEndTime({ startTime: '09:00', endTime: '11:00' }, '23:00')).toBe('23:59');
  });

  test('keeps endTime of an invalid range', () => {
    expect(shiftEndTime({ startTime: '10:00', endTime: '09:00' }, '08:00')).toBe('09:00');
  });
});

describe('findLastRoom', () => {
  const slots = [
    buildSlot({ room: 'A1' }),
    buildSlot({ room: 'B2' }),
    buildSlot({ room: '' }),
    buildSlot({ room: 'C3', courseId: 'seo201' }),
  ];

  test('returns the last non-empty room of the course', () => {
    expect(findLastRoom(slots, 'net101')).toBe('B2');
  });

  test('returns an empty string for a course without slots', () => {
    expect(findLastRoom(slots, 'web110')).toBe('');
  });
});
