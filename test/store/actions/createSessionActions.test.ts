import { freezeClock, NOW } from '@test/support/freezeClock';
import { createTestStore } from '@test/support/launchStore';
import { buildSession } from '@test/support/recordBuilders';
import { setTimeZone } from '@test/support/setTimeZone';

freezeClock();

describe('saveSession', () => {
  test('creates a normalized session with the current time', () => {
    const { actions, getState } = createTestStore();

    actions.saveSession('new', buildSession({ note: ' Past paper ' }));

    expect(getState().sessions).toEqual([
      buildSession({ id: 'new', note: 'Past paper', createdAt: NOW }),
    ]);
  });

  test('keeps createdAt in an update', () => {
    const session = buildSession();
    const { actions, getState } = createTestStore({ sessions: [session] });

    actions.saveSession(session.id, { ...session, minutes: 1440 });

    expect(getState().sessions).toEqual([{ ...session, minutes: 1440 }]);
  });

  test('saves one session when called twice', () => {
    const { actions, getState } = createTestStore();

    actions.saveSession('new', buildSession());
    actions.saveSession('new', buildSession());

    expect(getState().sessions).toHaveLength(1);
  });

  test.each([
    ['UTC', 'invalid'],
    ['Pacific/Kiritimati', 'saved'],
  ])('compares the date with the local date in %s', (timeZone, expectedStatus) => {
    setTimeZone(timeZone);
    const { actions } = createTestStore();

    const result = actions.saveSession('new', buildSession({ date: '2026-03-11' }));

    expect(result.status).toBe(expectedStatus);
  });
});

test('Undo of deleteSession is refused when the day is full', () => {
  const { actions, getState, pressUndo } = createTestStore({
    sessions: [buildSession({ id: 'deleted' })],
  });
  actions.deleteSession('deleted');
  actions.saveSession('new', buildSession({ minutes: 1400 }));

  pressUndo();

  expect(getState().sessions).toMatchObject([{ id: 'new' }]);
  expect(getState().toast?.message).toBe('Could not undo. More than 24 h on this day');
});

test.each([
  ['2026-03-08', '2026-03-02'],
  ['2026-03-15', null],
])('selectStudyWeek of %s sets selectedWeekStart to %s', (date, expected) => {
  const { actions, getState } = createTestStore();
  actions.selectStudyWeek('2026-01-01');

  actions.selectStudyWeek(date);

  expect(getState().selectedWeekStart).toBe(expected);
});
