import type { StoreActions } from '@/store/createAppStore';
import type { ActionResult } from '@/store/storeTypes';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { freezeClock } from '@test/support/freezeClock';
import { createTestStore } from '@test/support/launchStore';
import {
  buildCourse,
  buildNote,
  buildSession,
  buildSlot,
  COURSE_ID,
} from '@test/support/recordBuilders';

type RunAction = (actions: StoreActions) => ActionResult;

freezeClock();

function expectRejection(runAction: RunAction, expectedResult: ActionResult) {
  const { actions, storage, getState } = createTestStore(POPULATED_DATA);
  const initialState = getState();

  expect(runAction(actions)).toEqual(expectedResult);
  expect(getState()).toBe(initialState);
  expect(storage.writtenKeys).toEqual([]);
}

test.each<[string, string, RunAction]>([
  ['saveCourse with a duplicate', 'code', (actions) => actions.saveCourse('new', buildCourse())],
  ['addTopic with a blank', 'title', (actions) => actions.addTopic(COURSE_ID, ' ')],
  ['addTopic with an unknown', 'courseId', (actions) => actions.addTopic('unknown', 'DNS')],
  ['importTopics with one blank', 'title', (actions) => actions.importTopics(COURSE_ID, ['A', ''])],
  ['renameTopic with a blank', 'title', (actions) => actions.renameTopic('topic', ' ')],
  [
    'saveSlots without',
    'days',
    (actions) => actions.saveSlots('new', { ...buildSlot(), days: [] }),
  ],
  [
    'saveSlots with an early',
    'endTime',
    (actions) => actions.saveSlots('new', { ...buildSlot({ endTime: '08:00' }), days: [1] }),
  ],
  [
    'saveNote with a blank',
    'title',
    (actions) => actions.saveNote('drafted-note', buildNote({ title: ' ' })),
  ],
  [
    'saveSession with too many',
    'minutes',
    (actions) => actions.saveSession('new', buildSession({ minutes: 1400 })),
  ],
  ['startTimer with an existing', 'timer', (actions) => actions.startTimer(null)],
  [
    'setWeeklyTarget with negative',
    'weeklyTargetMinutes',
    (actions) => actions.setWeeklyTarget(-1),
  ],
])('%s %s returns the field error and changes nothing', (_name, field, runAction) => {
  expectRejection(runAction, { status: 'invalid', errors: { [field]: expect.any(String) } });
});

test.each([
  'archiveCourse',
  'restoreCourse',
  'deleteCourse',
  'cycleTopicStatus',
  'deleteTopic',
  'deleteSlot',
  'deleteNote',
  'deleteSession',
] as const)('%s with an unknown ID returns not_found and changes nothing', (name) => {
  expectRejection((actions) => actions[name]('unknown'), { status: 'not_found' });
});

test.each<[string, RunAction]>([
  ['renameTopic with an unknown ID', (actions) => actions.renameTopic('unknown', 'DNS')],
  ['moveTopic with an unknown source', (actions) => actions.moveTopic('unknown', 'topic')],
  ['moveTopic with an unknown target', (actions) => actions.moveTopic('topic', 'unknown')],
  ['moveTopic to another course', (actions) => actions.moveTopic('topic', 'seo-topic')],
])('%s returns not_found and changes nothing', (_name, runAction) => {
  expectRejection(runAction, { status: 'not_found' });
});
