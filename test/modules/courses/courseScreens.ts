import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { StoredData } from '@/storage/storedData';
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

type TestElement = ReturnType<typeof screen.getByRole>;

function getCellOffset(element: TestElement): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent!);
}

/** Orders by position on screen, which differs from tree order once FlashList reuses a cell. */
export function listStatusChipNames(): string[] {
  return screen
    .queryAllByRole('button', { name: STATUS_SUFFIX })
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map((chip) => chip.props.accessibilityLabel);
}

export function listTopicTitles() {
  return listStatusChipNames().map((name) => name.replace(STATUS_SUFFIX, ''));
}
