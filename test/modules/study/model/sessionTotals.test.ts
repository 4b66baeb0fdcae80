import {
  filterSessions,
  listWeekSessions,
  sumMinutesByCourse,
  sumMinutesByDay,
} from '@/modules/study/model/sessionTotals';
import { buildSession, COURSE_ID } from '@test/support/recordBuilders';

const week = { start: '2026-03-09', end: '2026-03-15' };

describe('filterSessions', () => {
  test('includes both ends of the range', () => {
    const sessions = ['2026-03-08', week.start, week.end, '2026-03-16'].map((date) =>
      buildSession({ date }),
    );
    expect(filterSessions(sessions, week).map(({ date }) => date)).toEqual([week.start, week.end]);
  });
});

describe('listWeekSessions', () => {
  test('orders by date, then createdAt, newest first', () => {
    const oldest = buildSession({ date: '2026-03-09', createdAt: '2026-03-12T08:00:00.000Z' });
    const middle = buildSession({ date: '2026-03-10', createdAt: '2026-03-10T08:00:00.000Z' });
    const newest = buildSession({ date: '2026-03-10', createdAt: '2026-03-10T09:00:00.000Z' });
    expect(listWeekSessions([middle, oldest, newest], week)).toEqual([newest, middle, oldest]);
  });
});

describe('sumMinutesByCourse', () => {
  test('returns one total per course, largest first', () => {
    const sessions = [
      buildSession({ minutes: 50 }),
      buildSession({ minutes: 30, courseId: COURSE_ID }),
      buildSession({ minutes: 40, courseId: COURSE_ID }),
    ];
    expect(sumMinutesByCourse(sessions)).toEqual([
      { courseId: COURSE_ID, minutes: 70 },
      { courseId: null, minutes: 50 },
    ]);
  });
});

describe('sumMinutesByDay', () => {
  test('returns a total for each day from Monday to Sunday', () => {
    const sessions = [week.start, week.start, week.end].map((date) =>
      buildSession({ date, minutes: 30 }),
    );
    expect(sumMinutesByDay(sessions, week.start).map(({ minutes }) => minutes)).toEqual([
      60, 0, 0, 0, 0, 0, 30,
    ]);
  });
});
