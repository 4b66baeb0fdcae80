import type { StudyTimer } from '@/domain/studyTimer';
import { addDays } from '@/lib/calendarDate';
import { WEEKDAYS } from '@/lib/weekday';
import { EMPTY_DATA, type StoredData } from '@/storage/storedData';

import { createSampleTerm } from '../sample/createSampleTerm';

/** A Tuesday. */
export const SCENARIO_DATE = '2026-03-10';

export const SAMPLE_TERM = createSampleTerm(SCENARIO_DATE);

const { courses, topics, slots, notes, sessions, settings, preferences } = SAMPLE_TERM;

function extendText(text: string, length: number): string {
  return text.padEnd(length, ' with a long and detailed continuation').trim();
}

export const NEW_TERM: StoredData = {
  ...EMPTY_DATA,
  courses: courses.filter((course) => course.examDate === null),
};

const EXAM_DAY_OFFSETS = [0, 2, -4, 20, 400];

export const EXAM_WEEK: StoredData = {
  ...SAMPLE_TERM,
  courses: courses.map((course, index) => ({
    ...course,
    examDate: addDays(SCENARIO_DATE, EXAM_DAY_OFFSETS[index] ?? 0),
  })),
  settings: { ...settings, weeklyTargetMinutes: 120 },
};

export const ARCHIVED_TERM: StoredData = {
  ...SAMPLE_TERM,
  courses: courses.map((course) => ({ ...course, archivedAt: course.createdAt })),
};

const TIMER: StudyTimer = {
  sessionId: 'timer-session',
  courseId: 'net101',
  startDate: SCENARIO_DATE,
  startTime: '09:16',
  accumulatedMs: 0,
  resumedAt: `${SCENARIO_DATE}T09:16:42.000Z`,
};

export const RUNNING_TIMER: StoredData = { ...SAMPLE_TERM, timer: TIMER };

export const FORGOTTEN_TIMER: StoredData = {
  ...SAMPLE_TERM,
  timer: { ...TIMER, courseId: null, accumulatedMs: 95_000_000, resumedAt: null },
};

export const UNSAVED_NOTE: StoredData = {
  ...SAMPLE_TERM,
  noteDraft: {
    noteId: 'draft',
    baseUpdatedAt: null,
    input: {
      courseId: 'net101',
      classDate: SCENARIO_DATE,
      title: 'Routing tables',
      summary: 'Longest prefix',
    },
  },
};

/** Every text at its limit, 12-hour times, and a 15-minute class at 06:30 on all seven days. */
export const LONGEST_TEXT: StoredData = {
  ...SAMPLE_TERM,
  courses: courses.map((course) => ({
    ...course,
    code: course.code.padEnd(20, '-ADVANCED'),
    name: extendText(course.name, 100),
    description: extendText(course.name, 1000),
  })),
  topics: topics.map((topic) => ({ ...topic, title: extendText(topic.title, 150) })),
  slots: [
    ...slots.map((slot) => ({ ...slot, room: extendText(slot.room, 50) })),
    ...WEEKDAYS.map((day) => ({
      id: `early-${day}`,
      courseId: 'seo110',
      day,
      startTime: '06:30',
      endTime: '06:45',
      room: '',
      kind: 'other' as const,
    })),
  ],
  notes: notes.map((note) => ({
    ...note,
    title: extendText(note.title, 150),
    summary: extendText(note.summary, 10_000),
  })),
  sessions: sessions.map((session) => ({
    ...session,
    minutes: session.minutes * 4 + 5,
    note: extendText(session.note, 300),
  })),
  settings: { ...settings, weeklyTargetMinutes: 10_050 },
  preferences: { ...preferences, timeFormat: '12h' },
  timer: TIMER,
};

const NON_LATIN_TEXTS = [
  'কম্পিউটার নেটওয়ার্ক',
  'खोज इंजन अनुकूलन',
  'تطوير المواقع',
  '数据库设计',
  'දත්ත විශ්ලේෂණය',
];

function getNonLatinText(index: number): string {
  return NON_LATIN_TEXTS[index % NON_LATIN_TEXTS.length] ?? '';
}

export const NON_LATIN_TEXT: StoredData = {
  ...SAMPLE_TERM,
  courses: courses.map((course, index) => ({ ...course, name: getNonLatinText(index) })),
  topics: topics.map((topic, index) => ({ ...topic, title: getNonLatinText(index) })),
  notes: notes.map((note, index) => ({
    ...note,
    title: getNonLatinText(index),
    summary: `${getNonLatinText(index)} `.repeat(12),
  })),
};

export const SYLLABUS_TEXT = `Module 1: Getting found
- Robots.txt and sitemaps
- Canonical tags
- On-page SEO

Module 2: Fixing a site
- 301 redirects
- A/B testing
- Link audits (4 hours)
Total: 45 hours`;
