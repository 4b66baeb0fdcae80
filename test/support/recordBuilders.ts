import type { Course } from '@/domain/course';
import type { Note } from '@/domain/note';
import type { NoteDraft } from '@/domain/noteDraft';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { Settings } from '@/domain/settings';
import type { StudySession } from '@/domain/studySession';
import type { StudyTimer } from '@/domain/studyTimer';
import type { TimetableSlot } from '@/domain/timetableSlot';
import type { Topic } from '@/domain/topic';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';

/** The ID of the default course, to which the other default records belong. */
export const COURSE_ID = 'net101';

const TIMESTAMP = '2026-03-01T08:00:00.000Z';

let idCount = 0;

function createId(prefix: string) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** The default ID is the lower-case code. */
export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: overrides.code?.toLowerCase() ?? COURSE_ID,
    code: 'NET101',
    name: 'Networking',
    description: '',
    examDate: null,
    color: 'blue',
    archivedAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildArchivedCourse(overrides: Partial<Course> = {}): Course {
  return buildCourse({ archivedAt: TIMESTAMP, ...overrides });
}

/** The default `order` increases with each call. */
export function buildTopic(overrides: Partial<Topic> = {}): Topic {
  return {
    id: createId('topic'),
    courseId: COURSE_ID,
    title: 'Subnetting',
    status: 'not_started',
    order: idCount,
    completedAt: overrides.status === 'completed' ? TIMESTAMP : null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** The ID of each topic is its title. */
export function buildTopics(titles: string[]): Topic[] {
  return titles.map((title) => buildTopic({ id: title, title }));
}

export function buildSlot(overrides: Partial<TimetableSlot> = {}): TimetableSlot {
  return {
    id: createId('slot'),
    courseId: COURSE_ID,
    day: 2,
    startTime: '09:00',
    endTime: '10:30',
    room: 'Lab 2',
    kind: 'lecture',
    ...overrides,
  };
}

export function buildClass(overrides: Partial<TimetableSlot> = {}): ScheduledClass {
  return { slot: buildSlot(overrides), course: buildCourse() };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: createId('note'),
    courseId: COURSE_ID,
    classDate: '2026-03-05',
    title: 'Subnetting basics',
    summary: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<StudySession> = {}): StudySession {
  return {
    id: createId('session'),
    date: '2026-03-10',
    minutes: 60,
    courseId: null,
    note: '',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSettings(weeklyTargetMinutes: number): Settings {
  return { weeklyTargetMinutes, schemaVersion: 1 };
}

export function buildPreferences(overrides: Partial<Preferences> = {}): Preferences {
  return { ...DEFAULT_PREFERENCES, ...overrides };
}

/** The default timer is paused at 25 minutes. */
export function buildTimer(overrides: Partial<StudyTimer> = {}): StudyTimer {
  return {
    sessionId: createId('session'),
    courseId: null,
    startDate: '2026-03-10',
    startTime: '09:00',
    accumulatedMs: 25 * 60_000,
    resumedAt: null,
    ...overrides,
  };
}

export function buildNoteDraft(overrides: Partial<NoteDraft> = {}): NoteDraft {
  return {
    noteId: createId('note'),
    baseUpdatedAt: null,
    input: {
      courseId: COURSE_ID,
      classDate: '2026-03-10',
      title: 'Routing',
      summary: 'Static routes',
    },
    ...overrides,
  };
}
