import { createGridLayout, listHours } from '@/modules/timetable/model/gridLayout';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';
import { buildClass } from '@test/support/recordBuilders';

function listBlocks(classes: ScheduledClass[]) {
  return createGridLayout(classes).days.flatMap((day) => day.blocks);
}

describe('createGridLayout', () => {
  test('adds only the weekend days that have classes', () => {
    const { days } = createGridLayout([
      buildClass({ day: 7, startTime: '09:00', endTime: '10:00' }),
    ]);
    expect(days.map(({ day }) => day)).toEqual([1, 2, 3, 4, 5, 7]);
  });

  test('covers 08:00 to 17:00 without classes', () => {
    expect(createGridLayout([]).hourRange).toEqual({ startHour: 8, endHour: 17 });
  });

  test('extends the hours to the earliest and the latest class', () => {
    const classes = [
      buildClass({ startTime: '06:30', endTime: '07:00' }),
      buildClass({ startTime: '23:00', endTime: '23:59' }),
    ];
    expect(createGridLayout(classes).hourRange).toEqual({ startHour: 6, endHour: 24 });
  });

  test('reuses a column once its class has ended', () => {
    const classes = [
      buildClass({ startTime: '09:00', endTime: '10:00' }),
      buildClass({ startTime: '09:00', endTime: '12:00' }),
      buildClass({ startTime: '10:00', endTime: '11:00' }),
    ];
    expect(listBlocks(classes)).toMatchObject([
      { columnIndex: 0, columnCount: 2 },
      { columnIndex: 1, columnCount: 2 },
      { columnIndex: 0, columnCount: 2 },
    ]);
  });

  test('gives the full width to a class that starts as an overlap ends', () => {
    const classes = [
      buildClass({ startTime: '09:00', endTime: '10:00' }),
      buildClass({ startTime: '09:00', endTime: '10:00' }),
      buildClass({ startTime: '10:00', endTime: '11:00' }),
    ];
    expect(listBlocks(classes).map((block) => block.columnCount)).toEqual([2, 2, 1]);
  });

  test('keeps the minimum block of a short class from covering the next class', () => {
    const classes = [
      buildClass({ startTime: '09:00', endTime: '09:05' }),
      buildClass({ startTime: '09:05', endTime: '10:00' }),
    ];
    expect(listBlocks(classes).map((block) => block.columnIndex)).toEqual([0, 1]);
  });

  test('keeps the minimum block inside the day', () => {
    expect(listBlocks([buildClass({ startTime: '23:58', endTime: '23:59' })])).toMatchObject([
      { startMinute: 1425, endMinute: 1440 },
    ]);
  });
});

describe('listHours', () => {
  test('excludes endHour', () => {
    expect(listHours({ startHour: 8, endHour: 11 })).toEqual([8, 9, 10]);
  });
});
