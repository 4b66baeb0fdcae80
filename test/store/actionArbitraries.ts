import fc from 'fast-check';

import { WEEKDAYS } from '@/lib/weekday';
import type { StoreActions } from '@/store/createAppStore';
import { buildNote } from '@test/support/recordBuilders';

type ArgumentArbitraries = {
  [Name in keyof StoreActions]: fc.Arbitrary<Parameters<StoreActions[Name]>>;
};

/** Picks from `commonValues` nine times out of ten, so that most inputs pass validation. */
function pickWeighted<Value>(commonValues: Value[], rareValues: Value[]) {
  return fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...commonValues) },
    { weight: 1, arbitrary: fc.constantFrom(...rareValues) },
  );
}

function pickText(maxLength: number) {
  return pickWeighted(
    ['net101', ' Net101 ', 'Vidéo\r\nSEO', 'сеть', 'a'.repeat(maxLength)],
    ['', ' \t', 'ß'.repeat(maxLength), 'a'.repeat(maxLength + 1)],
  );
}

// The few IDs are mostly those of POPULATED_DATA, so actions often affect the same record.
const courseId = pickWeighted(['net101', 'seo201'], ['new-course']);
const courseReference = pickWeighted(['net101', 'seo201'], ['new-course', '']);
const topicId = pickWeighted(
  ['topic', 'second-topic', 'generated-1'],
  ['seo-topic', 'generated-2'],
);
const slotId = fc.constantFrom('slot', 'seo-slot', 'new-slot');
const noteId = fc.constantFrom('note', 'seo-note', 'drafted-note');
const sessionId = pickWeighted(['session', 'seo-session', 'timed-session'], ['new-session']);
const validDate = pickWeighted(['2026-03-09', '2026-03-10'], ['2026-03-11', '2028-02-29']);
const date = pickWeighted(['2026-03-09', '2026-03-10'], ['2026-03-11', '2028-02-29', '2026-02-30']);

const courseInput = fc.record({
  code: pickText(20),
  name: pickText(100),
  description: pickText(1000),
  examDate: fc.option(date),
  color: fc.constantFrom('blue', 'rose'),
});

const slotInput = fc.record({
  courseId: courseReference,
  days: fc.shuffledSubarray([...WEEKDAYS]),
  startTime: pickWeighted(['00:00', '08:07'], ['23:59', '9:00']),
  endTime: pickWeighted(['08:52', '23:59'], ['08:07', '24:00']),
  room: pickText(50),
  kind: fc.constantFrom('lecture', 'lab', 'other'),
});

const noteFields = {
  courseId: courseReference,
  classDate: date,
  title: pickText(150),
  summary: pickText(10_000),
};

const noteDraft = fc.record(
  {
    noteId,
    baseUpdatedAt: fc.constantFrom(null, buildNote().updatedAt),
    input: fc.record({ ...noteFields, classDate: validDate }, { noNullPrototype: true }),
  },
  { noNullPrototype: true },
);

const sessionInput = fc.record({
  date,
  minutes: pickWeighted([1, 60, 700, 1320, 1380], [0, 1.5, 1441, NaN]),
  courseId: fc.option(courseReference),
  note: pickText(300),
});

const preferenceChanges = fc.record(
  {
    appearance: fc.constantFrom('system', 'light', 'dark'),
    timeFormat: fc.constantFrom('24h', '12h'),
    timetableView: fc.constantFrom('list', 'week'),
  },
  { requiredKeys: [] },
);

export const ARGUMENT_ARBITRARIES: ArgumentArbitraries = {
  saveCourse: fc.tuple(courseId, courseInput),
  archiveCourse: fc.tuple(courseId),
  restoreCourse: fc.tuple(courseId),
  deleteCourse: fc.tuple(courseId),
  addTopic: fc.tuple(courseReference, pickText(150)),
  importTopics: fc.tuple(courseReference, fc.array(pickText(150), { maxLength: 4 })),
  renameTopic: fc.tuple(topicId, pickText(150)),
  cycleTopicStatus: fc.tuple(topicId),
  moveTopic: fc.tuple(topicId, topicId),
  deleteTopic: fc.tuple(topicId),
  saveSlots: fc.tuple(slotId, slotInput),
  deleteSlot: fc.tuple(slotId),
  saveNote: fc.tuple(noteId, fc.record(noteFields)),
  deleteNote: fc.tuple(noteId),
  saveNoteDraft: fc.tuple(noteDraft),
  discardNoteDraft: fc.tuple(),
  saveSession: fc.tuple(sessionId, sessionInput),
  deleteSession: fc.tuple(sessionId),
  selectStudyWeek: fc.tuple(validDate),
  startTimer: fc.tuple(fc.option(courseReference)),
  pauseTimer: fc.tuple(),
  resumeTimer: fc.tuple(),
  discardTimer: fc.tuple(),
  setWeeklyTarget: fc.tuple(pickWeighted([0, 450, 10_080], [-1, 0.5, 10_081])),
  updatePreferences: fc.tuple(preferenceChanges),
  deleteAllData: fc.tuple(),
  dismissToast: fc.tuple(),
};
