import {
  findOverlappingClasses,
  formatOverlapWarning,
} from '@/modules/timetable/model/classOverlap';
import { buildClass, buildCourse, buildSlot } from '@test/support/recordBuilders';

const existingClass = buildClass({ startTime: '09:00', endTime: '10:00' });

describe('findOverlappingClasses', () => {
  test.each([
    ['08:00', '09:01'],
    ['09:59', '11:00'],
    ['09:15', '09:45'],
    ['08:00', '11:00'],
  ])('finds 09:00–10:00 for %s–%s', (startTime, endTime) => {
    expect(findOverlappingClasses(buildSlot({ startTime, endTime }), [existingClass])).toEqual([
      existingClass,
    ]);
  });

  test.each([
    ['ends at its start', buildSlot({ startTime: '08:00', endTime: '09:00' })],
    ['starts at its end', buildSlot({ startTime: '10:00', endTime: '11:00' })],
    ['is on another day', buildSlot({ day: 3 })],
    ['has the same ID', existingClass.slot],
    ['has endTime before startTime', buildSlot({ startTime: '09:45', endTime: '09:15' })],
  ])('ignores a class when the period %s', (_condition, period) => {
    expect(findOverlappingClasses(period, [existingClass])).toEqual([]);
  });
});

describe('formatOverlapWarning', () => {
  test('names each course once', () => {
    const otherClass = { ...existingClass, course: buildCourse({ code: 'SEO201' }) };
    expect(formatOverlapWarning([existingClass, otherClass, existingClass])).toBe(
      'Overlaps with NET101, SEO201',
    );
  });

  test('returns undefined for no classes', () => {
    expect(formatOverlapWarning([])).toBeUndefined();
  });
});
