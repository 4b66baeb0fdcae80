import type { StoredData } from '@/storage/storedData';
import type { StoreActions } from '@/store/createAppStore';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import {
  buildCourse,
  buildNote,
  buildNoteDraft,
  buildSession,
  buildSlot,
  buildTimer,
  COURSE_ID,
} from '@test/support/recordBuilders';

export type ActionScenario<Arguments = unknown[]> = {
  /** Distinguishes several scenarios of one action. */
  variant?: string;
  /** The default is `POPULATED_DATA`. */
  data?: Partial<StoredData>;
  args: Arguments;
  /** The keys that the action writes or deletes, in order. */
  keys: string[];
  /** The index in `keys` of the write that commits the change. The default is 0. */
  commitIndex?: number;
  /** The keys that Undo writes. Absent if the action offers no Undo. */
  undoKeys?: string[];
};

type ScenarioTable = {
  [Name in keyof StoreActions]: ActionScenario<Parameters<StoreActions[Name]>>[];
};

/** The note and session were saved, but the keys of their draft and timer were not removed. */
const STALE_DATA = {
  ...POPULATED_DATA,
  noteDraft: buildNoteDraft({ noteId: 'note' }),
  timer: buildTimer({ sessionId: 'session' }),
};

const COURSE_DELETION_KEYS = [
  'deletedCourseIds',
  'courses',
  'topics',
  'slots',
  'notes',
  'sessions',
  'deletedCourseIds',
];

export const ACTION_SCENARIOS: ScenarioTable = {
  saveCourse: [
    {
      variant: 'fresh install',
      data: {},
      args: ['new', buildCourse()],
      keys: ['schemaVersion', 'courses'],
      commitIndex: 1,
    },
    { variant: 'create', args: ['new', buildCourse({ code: 'WEB110' })], keys: ['courses'] },
    { variant: 'update', args: [COURSE_ID, buildCourse({ name: 'Networks' })], keys: ['courses'] },
  ],
  archiveCourse: [{ args: [COURSE_ID], keys: ['courses'], undoKeys: ['courses'] }],
  restoreCourse: [{ args: ['seo201'], keys: ['courses'] }],
  deleteCourse: [
    { args: [COURSE_ID], keys: COURSE_DELETION_KEYS, commitIndex: 1 },
    {
      variant: 'stale draft',
      data: STALE_DATA,
      args: [COURSE_ID],
      keys: ['noteDraft', ...COURSE_DELETION_KEYS],
      commitIndex: 2,
    },
  ],
  addTopic: [{ args: [COURSE_ID, 'DNS'], keys: ['topics'] }],
  importTopics: [{ args: [COURSE_ID, ['DNS', 'DHCP']], keys: ['topics'], undoKeys: ['topics'] }],
  renameTopic: [{ args: ['topic', 'DNS'], keys: ['topics'] }],
  cycleTopicStatus: [{ args: ['topic'], keys: ['topics'] }],
  moveTopic: [{ args: ['topic', 'second-topic'], keys: ['topics'] }],
  deleteTopic: [{ args: ['topic'], keys: ['topics'], undoKeys: ['topics'] }],
  saveSlots: [
    { variant: 'several days', args: ['new', { ...buildSlot(), days: [1, 3] }], keys: ['slots'] },
    { variant: 'update', args: ['slot', { ...buildSlot(), days: [5] }], keys: ['slots'] },
  ],
  deleteSlot: [{ args: ['slot'], keys: ['slots'], undoKeys: ['slots'] }],
  saveNote: [
    { variant: 'create', args: ['new', buildNote()], keys: ['notes'] },
    { variant: 'update', args: ['note', buildNote({ title: 'DNS' })], keys: ['notes'] },
    { variant: 'from a draft', args: ['drafted-note', buildNote()], keys: ['notes', 'noteDraft'] },
    {
      variant: 'update from a draft',
      data: {
        ...POPULATED_DATA,
        noteDraft: buildNoteDraft({ noteId: 'note', baseUpdatedAt: buildNote().updatedAt }),
      },
      args: ['note', buildNote({ title: 'DNS' })],
      keys: ['notes', 'noteDraft'],
    },
  ],
  deleteNote: [
    { args: ['note'], keys: ['notes'], undoKeys: ['notes'] },
    {
      variant: 'stale draft',
      data: STALE_DATA,
      args: ['note'],
      keys: ['noteDraft', 'notes'],
      commitIndex: 1,
      undoKeys: ['notes'],
    },
  ],
  saveNoteDraft: [{ args: [buildNoteDraft()], keys: ['noteDraft'] }],
  discardNoteDraft: [{ args: [], keys: ['noteDraft'] }],
  saveSession: [
    { variant: 'create', args: ['new', buildSession()], keys: ['sessions'] },
    { variant: 'update', args: ['session', buildSession({ minutes: 5 })], keys: ['sessions'] },
    {
      variant: 'from the timer',
      args: ['timed-session', buildSession()],
      keys: ['sessions', 'timer'],
    },
  ],
  deleteSession: [
    { args: ['session'], keys: ['sessions'], undoKeys: ['sessions'] },
    {
      variant: 'stale timer',
      data: STALE_DATA,
      args: ['session'],
      keys: ['timer', 'sessions'],
      commitIndex: 1,
      undoKeys: ['sessions'],
    },
  ],
  selectStudyWeek: [{ args: ['2026-03-01'], keys: [] }],
  startTimer: [{ data: { ...POPULATED_DATA, timer: null }, args: [COURSE_ID], keys: ['timer'] }],
  pauseTimer: [
    {
      data: { timer: buildTimer({ resumedAt: '2026-03-10T09:30:00.000Z' }) },
      args: [],
      keys: ['timer'],
    },
  ],
  resumeTimer: [{ args: [], keys: ['timer'] }],
  discardTimer: [{ args: [], keys: ['timer'] }],
  setWeeklyTarget: [{ args: [450], keys: ['settings'] }],
  updatePreferences: [{ args: [{ timetableView: 'week' }], keys: ['preferences'] }],
  deleteAllData: [{ args: [], keys: ['*'] }],
  dismissToast: [{ args: [], keys: [] }],
};
