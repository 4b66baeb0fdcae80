import type { Course } from '@/domain/course';
import type { Note } from '@/domain/note';
import type { StudySession } from '@/domain/studySession';
import type { TimetableSlot } from '@/domain/timetableSlot';
import { TOPIC_STATUSES, type Topic } from '@/domain/topic';
import { createRange } from '@/lib/arrays';
import { addDays, type CalendarDate } from '@/lib/calendarDate';
import { EMPTY_DATA, type StoredData } from '@/storage/storedData';

import { SAMPLE_COURSES, type SampleCourse } from './sampleCourses';

const TIMESTAMP = '2026-01-05T08:00:00.000Z';
const TIMESTAMPS = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
const SESSION_COUNT = 100;
const SESSIONS_PER_DAY = 1.4;
/** These repeat with different periods. 0 minutes leaves a gap. */
const SESSION_MINUTES = [90, 60, 90, 45, 120, 0, 0, 30, 150, 60, 45];
const SESSION_COURSE_IDS = ['net101', 'seo110', 'web120', null, 'net101', 'dbs130', 'web120'];
const SESSION_NOTES = ['Practice questions', 'Reading', 'Lab exercises', 'Past papers', ''];

function getCourseId(sample: SampleCourse): string {
  return sample.code.toLowerCase();
}

function createCourse(sample: SampleCourse, today: CalendarDate): Course {
  const { code, name, description, color, daysUntilExam } = sample;
  const examDate = daysUntilExam === null ? null : addDays(today, daysUntilExam);
  return {
    id: getCourseId(sample),
    code,
    name,
    description,
    examDate,
    color,
    archivedAt: null,
    ...TIMESTAMPS,
  };
}

function createTopics(sample: SampleCourse): Topic[] {
  const courseId = getCourseId(sample);
  return TOPIC_STATUSES.toReversed()
    .flatMap((status) => sample.topics[status].map((title) => ({ title, status })))
    .map(({ title, status }, index) => ({
      id: `${courseId}-topic-${index}`,
      courseId,
      title,
      status,
      order: index + 1,
      completedAt: status === 'completed' ? TIMESTAMP : null,
      updatedAt: TIMESTAMP,
    }));
}

function createSlots(sample: SampleCourse): TimetableSlot[] {
  const courseId = getCourseId(sample);
  return sample.slots.map(([day, startTime, endTime, room, kind], index) => ({
    id: `${courseId}-slot-${index}`,
    courseId,
    day,
    startTime,
    endTime,
    room,
    kind,
  }));
}

function createNotes(sample: SampleCourse, today: CalendarDate): Note[] {
  const courseId = getCourseId(sample);
  return sample.notes.map(([ageDays, title, summary], index) => ({
    id: `${courseId}-note-${index}`,
    courseId,
    classDate: addDays(today, -ageDays),
    title,
    summary,
    ...TIMESTAMPS,
  }));
}

function createSessions(today: CalendarDate): StudySession[] {
  return createRange(0, SESSION_COUNT)
    .map((index) => ({
      id: `session-${index}`,
      date: addDays(today, -Math.floor(index / SESSIONS_PER_DAY)),
      minutes: SESSION_MINUTES[index % SESSION_MINUTES.length] ?? 0,
      courseId: SESSION_COURSE_IDS[index % SESSION_COURSE_IDS.length] ?? null,
      note: SESSION_NOTES[index % SESSION_NOTES.length] ?? '',
      createdAt: TIMESTAMP,
    }))
    .filter((session) => session.minutes > 0);
}

/** Returns a term in progress, with its dates relative to `today`. */
export function createSampleTerm(today: CalendarDate): StoredData {
  return {
    ...EMPTY_DATA,
    courses: SAMPLE_COURSES.map((sample) => createCourse(sample, today)),
    topics: SAMPLE_COURSES.flatMap(createTopics),
    slots: SAMPLE_COURSES.flatMap(createSlots),
    notes: SAMPLE_COURSES.flatMap((sample) => createNotes(sample, today)),
    sessions: createSessions(today),
    settings: { ...EMPTY_DATA.settings, weeklyTargetMinutes: 600 },
  };
}
