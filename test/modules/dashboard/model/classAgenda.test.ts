import { createClassAgenda } from '@/modules/dashboard/model/classAgenda';
import { buildClass } from '@test/support/recordBuilders';

/** The default class is on Tuesday, 09:00–10:30. */
const TUESDAY = 2;

describe('todayClasses', () => {
  test.each([
    ['08:59', { phase: 'next', minutesUntilStart: 1 }],
    ['09:00', { phase: 'running', percent: 0, minutesLeft: 90 }],
    ['10:29', { phase: 'running', percent: 98, minutesLeft: 1 }],
    ['10:30', { phase: 'finished' }],
  ])('has at %s the timing %j', (time, timing) => {
    expect(createClassAgenda([buildClass()], TUESDAY, time).todayClasses).toMatchObject([
      { timing },
    ]);
  });

  test('marks every class with the earliest upcoming startTime as next', () => {
    const classes = ['09:00', '11:00', '11:00', '12:00'].map((startTime) =>
      buildClass({ startTime, endTime: '13:00' }),
    );
    const { todayClasses } = createClassAgenda(classes, TUESDAY, '10:00');
    expect(todayClasses.map(({ timing }) => timing.phase)).toEqual([
      'running',
      'next',
      'next',
      'later',
    ]);
  });

  test('omits the classes of other days', () => {
    expect(createClassAgenda([buildClass({ day: 3 })], TUESDAY, '09:00').todayClasses).toEqual([]);
  });
});

describe('nextClassDay', () => {
  test('is null while a class is left today', () => {
    expect(
      createClassAgenda([buildClass(), buildClass({ day: 3 })], TUESDAY, '10:29').nextClassDay,
    ).toBeNull();
  });

  test('is null without classes', () => {
    expect(createClassAgenda([], TUESDAY, '09:00').nextClassDay).toBeNull();
  });

  test('holds only the classes of the nearest following day', () => {
    const classes = [buildClass({ day: 1 }), buildClass({ day: 4 }), buildClass({ day: 5 })];
    expect(createClassAgenda(classes, TUESDAY, '09:00').nextClassDay?.classes).toMatchObject([
      { slot: { day: 4 } },
    ]);
  });

  test.each([
    [2, 3, 'Tomorrow'],
    [7, 1, 'Tomorrow'],
    [5, 1, 'Monday'],
    [2, 2, 'Next Tuesday'],
  ] as const)('on day %i names day %i "%s"', (currentDay, day, expected) => {
    expect(createClassAgenda([buildClass({ day })], currentDay, '20:00').nextClassDay?.title).toBe(
      expected,
    );
  });
});
