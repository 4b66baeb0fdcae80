import type { StoredData } from '@/storage/storedData';

// These rules restate the data model on purpose: they must not share a defect with src/domain.

function isText(text: string, minLength: number, maxLength: number) {
  return text === text.trim() && text.length >= minLength && text.length <= maxLength;
}

function isInteger(value: number, min: number, max: number) {
  return Number.isInteger(value) && value >= min && value <= max;
}

function isInstant(text: string) {
  return new Date(text).toJSON() === text;
}

function isDate(text: string) {
  return isInstant(`${text}T00:00:00.000Z`);
}

function isTime(text: string) {
  return isInstant(`2026-01-01T${text}:00.000Z`);
}

function isUnique(values: readonly string[]) {
  return new Set(values).size === values.length;
}

function sumMinutesOn(date: string, { sessions }: StoredData) {
  return sessions.reduce(
    (total, session) => total + (session.date === date ? session.minutes : 0),
    0,
  );
}

/** Returns the name of each rule that `data` violates. No session may be later than `maxDate`. */
export function findRuleViolations(data: StoredData, maxDate: string) {
  const { courses, topics, slots, notes, sessions, settings, timer } = data;
  const courseIds = new Set(courses.map((course) => course.id));
  const results = {
    'unique IDs': [courses, topics, slots, notes, sessions].every((records) =>
      isUnique(records.map(({ id }) => id)),
    ),
    'no orphans': [...topics, ...slots, ...notes].every(({ courseId }) => courseIds.has(courseId)),
    'createdAt format': [...courses, ...notes, ...sessions].every(({ createdAt }) =>
      isInstant(createdAt),
    ),
    'updatedAt format': [...courses, ...topics, ...notes].every(({ updatedAt }) =>
      isInstant(updatedAt),
    ),
    'course code': courses.every(({ code }) => isText(code, 1, 20) && code === code.toUpperCase()),
    'unique course codes': isUnique(courses.map(({ code }) => code.toLowerCase())),
    'course name': courses.every(({ name }) => isText(name, 1, 100)),
    'course description': courses.every(({ description }) => isText(description, 0, 1000)),
    'course examDate': courses.every(({ examDate }) => examDate === null || isDate(examDate)),
    'topic title': topics.every(({ title }) => isText(title, 1, 150)),
    'topic status': topics.every(({ status }) =>
      ['not_started', 'in_progress', 'completed'].includes(status),
    ),
    'topic completedAt': topics.every(
      ({ status, completedAt }) => (status === 'completed') === (completedAt !== null),
    ),
    'unique topic orders': isUnique(topics.map(({ courseId, order }) => `${courseId}/${order}`)),
    'slot day': slots.every(({ day }) => isInteger(day, 1, 7)),
    'slot times': slots.every(
      ({ startTime, endTime }) => isTime(startTime) && isTime(endTime) && startTime < endTime,
    ),
    'slot room': slots.every(({ room }) => isText(room, 0, 50)),
    'slot kind': slots.every(({ kind }) => ['lecture', 'lab', 'other'].includes(kind)),
    'note classDate': notes.every(({ classDate }) => isDate(classDate)),
    'note title': notes.every(({ title }) => isText(title, 1, 150)),
    'note summary': notes.every(({ summary }) => isText(summary, 0, 10_000)),
    'session date': sessions.every(({ date }) => isDate(date) && date <= maxDate),
    'session minutes': sessions.every(({ minutes }) => isInteger(minutes, 1, 1440)),
    'session courseId': sessions.every(
      ({ courseId }) => courseId === null || courseIds.has(courseId),
    ),
    'session note': sessions.every(({ note }) => isText(note, 0, 300)),
    'daily session total': sessions.every(({ date }) => sumMinutesOn(date, data) <= 1440),
    'weekly target': isInteger(settings.weeklyTargetMinutes, 0, 10_080),
    'timer not yet logged': sessions.every(({ id }) => id !== timer?.sessionId),
  };
  return Object.entries(results)
    .filter(([, isSatisfied]) => !isSatisfied)
    .map(([name]) => name);
}
