import {
  normalizeSession,
  validateSession,
  type SessionInput,
  type StudySession,
} from '@/domain/studySession';
import { hasErrors } from '@/domain/validation';
import { validateUnusedId } from '@/domain/versionConflict';
import { getCurrentDate, getWeekStart, type CalendarDate } from '@/lib/calendarDate';
import { findById, insertRecord, removeRecord, upsertRecord } from '@/lib/records';
import { getCurrentTimestamp } from '@/lib/timestamp';
import { tryWrite, writeJson } from '@/storage/jsonStorage';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult } from '@/store/storeTypes';

export type SessionActions = {
  /** Creates the session, or updates it if `sessionId` exists, and clears its timer. */
  saveSession: (sessionId: string, input: SessionInput) => ActionResult;
  deleteSession: (sessionId: string) => ActionResult;
  /** Makes Study show the week that contains `date`. */
  selectStudyWeek: (date: CalendarDate) => void;
};

export function createSessionActions(context: ActionContext): SessionActions {
  const { storage, getState, setState, commitChanges, commitValue, deleteStaleKey, offerUndo } =
    context;

  function saveSession(sessionId: string, input: SessionInput): ActionResult {
    const { courses, sessions, timer } = getState();
    const errors = validateSession(sessionId, input, {
      courses,
      sessions,
      today: getCurrentDate(),
    });
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    const createdAt = findById(sessions, sessionId)?.createdAt ?? getCurrentTimestamp();
    const session = { id: sessionId, ...normalizeSession(input), createdAt };
    const nextSessions = upsertRecord(sessions, session);
    if (timer?.sessionId !== sessionId) {
      return commitValue('sessions', nextSessions);
    }
    return commitChanges({ sessions: nextSessions, timer: null }, () => {
      writeJson(storage, 'sessions', nextSessions);
      // If this fails, loading ignores the timer because its session is saved.
      tryWrite(() => writeJson(storage, 'timer', null));
    });
  }

  function restoreSession(session: StudySession, index: number): ActionResult {
    const { courses, sessions } = getState();
    const errors = {
      ...validateSession(session.id, session, { courses, sessions, today: getCurrentDate() }),
      id: validateUnusedId(session.id, sessions, 'session'),
    };
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    return commitValue('sessions', insertRecord(sessions, session, index));
  }

  function deleteSession(sessionId: string): ActionResult {
    const { sessions } = getState();
    const session = findById(sessions, sessionId);
    if (!session) {
      return { status: 'not_found' };
    }
    const nextSessions = removeRecord(sessions, session);
    const result = commitChanges({ sessions: nextSessions }, () => {
      deleteStaleKey('timer');
      writeJson(storage, 'sessions', nextSessions);
    });
    return offerUndo(result, 'Session deleted', () =>
      restoreSession(session, sessions.indexOf(session)),
    );
  }

  function selectStudyWeek(date: CalendarDate): void {
    const weekStart = getWeekStart(date);
    const isCurrentWeek = weekStart === getWeekStart(getCurrentDate());
    setState({ selectedWeekStart: isCurrentWeek ? null : weekStart });
  }

  return { saveSession, deleteSession, selectStudyWeek };
}
