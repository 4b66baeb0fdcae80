import { removeCourses } from '@/domain/collections';
import {
  normalizeCourse,
  validateCourse,
  validateCourseId,
  type Course,
  type CourseInput,
} from '@/domain/course';
import { hasErrors } from '@/domain/validation';
import { findById, upsertRecord } from '@/lib/records';
import { getCurrentTimestamp } from '@/lib/timestamp';
import { releaseCourseId, writeCourseDeletion } from '@/storage/courseDeletion';
import { writeJson } from '@/storage/jsonStorage';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult } from '@/store/storeTypes';

export type CourseActions = {
  /** Creates the course, or updates it if `courseId` exists. */
  saveCourse: (courseId: string, input: CourseInput) => ActionResult;
  archiveCourse: (courseId: string) => ActionResult;
  restoreCourse: (courseId: string) => ActionResult;
  deleteCourse: (courseId: string) => ActionResult;
};

export function createCourseActions(context: ActionContext): CourseActions {
  const { storage, getState, commitChanges, commitValue, deleteStaleKey, offerUndo } = context;

  function saveCourse(courseId: string, input: CourseInput): ActionResult {
    const { courses } = getState();
    const errors = validateCourse(courseId, input, courses);
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    const now = getCurrentTimestamp();
    const existingCourse = findById(courses, courseId);
    const course: Course = {
      id: courseId,
      ...normalizeCourse(input),
      archivedAt: existingCourse?.archivedAt ?? null,
      createdAt: existingCourse?.createdAt ?? now,
      updatedAt: now,
    };
    const nextCourses = upsertRecord(courses, course);
    return commitChanges({ courses: nextCourses }, () => {
      releaseCourseId(storage, getState(), courseId);
      writeJson(storage, 'courses', nextCourses);
    });
  }

  function setCourseArchived(courseId: string, isArchived: boolean): ActionResult {
    const { courses } = getState();
    const course = findById(courses, courseId);
    if (!course) {
      return { status: 'not_found' };
    }
    const now = getCurrentTimestamp();
    const updatedCourse = { ...course, archivedAt: isArchived ? now : null, updatedAt: now };
    return commitValue('courses', upsertRecord(courses, updatedCourse));
  }

  function restoreCourse(courseId: string): ActionResult {
    return setCourseArchived(courseId, false);
  }

  function revertArchive(courseId: string): ActionResult {
    const errors = { courseId: validateCourseId(courseId, getState().courses) };
    return hasErrors(errors) ? { status: 'invalid', errors } : restoreCourse(courseId);
  }

  function archiveCourse(courseId: string): ActionResult {
    const result = setCourseArchived(courseId, true);
    return offerUndo(result, 'Course archived', () => revertArchive(courseId));
  }

  function deleteCourse(courseId: string): ActionResult {
    const previous = getState();
    if (!findById(previous.courses, courseId)) {
      return { status: 'not_found' };
    }
    const next = removeCourses(previous, new Set([courseId]));
    return commitChanges(next, () => {
      deleteStaleKey('noteDraft');
      writeCourseDeletion(storage, { courseId, previous, next });
    });
  }

  return { saveCourse, archiveCourse, restoreCourse, deleteCourse };
}
