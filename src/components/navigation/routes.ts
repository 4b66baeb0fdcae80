import type { Href } from 'expo-router';

import type { CalendarDate } from '@/lib/calendarDate';
import type { ClockTime } from '@/lib/clockTime';
import type { Weekday } from '@/lib/weekday';

export const ROUTES = {
  dashboard: '/',
  courses: '/courses',
  timetable: '/timetable',
  study: '/study',
  insights: '/insights',
  settings: '/settings',
  newCourse: '/course/new',
  noteDraft: '/note/draft',
  newSession: '/session/new',
  timerSession: '/session/timer',
  course: (courseId: string): Href => `/course/${courseId}`,
  editCourse: (courseId: string): Href => `/course/${courseId}/edit`,
  syllabus: (courseId: string): Href => `/course/${courseId}/syllabus`,
  courseNotes: (courseId: string): Href => `/course/${courseId}/notes`,
  newSlot: (params: { courseId?: string; day?: Weekday; startTime?: ClockTime } = {}): Href => ({
    pathname: '/slot/new',
    params,
  }),
  editSlot: (slotId: string): Href => `/slot/${slotId}`,
  newNote: (params: { courseId?: string; classDate?: CalendarDate } = {}): Href => ({
    pathname: '/note/new',
    params,
  }),
  note: (noteId: string): Href => `/note/${noteId}`,
  editNote: (noteId: string): Href => `/note/${noteId}/edit`,
  editSession: (sessionId: string): Href => `/session/${sessionId}`,
} as const;
