import type { StoredData } from '@/storage/storedData';
import { listControlNames } from '@test/support/queries';
import { buildCourse, buildTopic, COURSE_ID } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

export const COURSE_ROUTE = `/course/${COURSE_ID}`;

/** The ID of each topic is its title. */
export function buildTopics(titles: string[]) {
  return titles.map((title) => buildTopic({ id: title, title }));
}

export function renderCourseDetail(data: Partial<StoredData> = {}) {
  return renderApp({ route: COURSE_ROUTE, data: { courses: [buildCourse()], ...data } });
}

const STATUS_SUFFIX = /, (Not Started|In Progress|Completed)$/;

export function listStatusChipNames() {
  return listControlNames('button', STATUS_SUFFIX);
}

export function listTopicTitles() {
  return listStatusChipNames().map((name) => name.replace(STATUS_SUFFIX, ''));
}
