import type { StoredData } from '@/storage/storedData';
import { buildCourse, COURSE_ID } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

export const COURSE_ROUTE = `/course/${COURSE_ID}`;

export function renderCourseDetail(data: Partial<StoredData> = {}) {
  return renderApp({ route: COURSE_ROUTE, data: { courses: [buildCourse()], ...data } });
}
