import { EMPTY_DATA } from '@/storage/storedData';

import { scrollToEnd } from '../automation/pageActions';
import type { Scenario } from './Scenario';
import {
  ARCHIVED_TERM,
  EXAM_WEEK,
  LONGEST_TEXT,
  NON_LATIN_TEXT,
  SYLLABUS_TEXT,
} from './scenarioData';
import { createFillStep, createPressStep, failStorageWrites } from './steps';

const DETAIL = '/course/net101';
const SYLLABUS = '/course/seo110/syllabus';
const openTopicMenu = createPressStep('Subnetting and CIDR');
const pasteSyllabus = createFillStep('Syllabus text', SYLLABUS_TEXT);
const reviewTopics = createPressStep('Review topics');

export const COURSE_SCENARIOS: Scenario[] = [
  { name: 'courses', route: '/courses' },
  { name: 'courses-end', route: '/courses', steps: [scrollToEnd] },
  { name: 'courses-empty', route: '/courses', data: EMPTY_DATA },
  {
    name: 'courses-no-results',
    route: '/courses',
    steps: [createFillStep('Search courses', 'c++')],
  },
  { name: 'courses-archived', route: '/courses', data: ARCHIVED_TERM },
  { name: 'courses-longest', route: '/courses', data: LONGEST_TEXT },
  { name: 'course-form', route: `${DETAIL}/edit` },
  {
    name: 'course-form-errors',
    route: '/course/new',
    steps: [createFillStep('Course code', 'Net101'), createPressStep('Save')],
  },
  {
    name: 'course-form-discard',
    route: '/course/new',
    steps: [createFillStep('Course code', 'SEC'), createPressStep('Cancel')],
  },
  {
    name: 'course-form-date-picker',
    route: `${DETAIL}/edit`,
    steps: [createPressStep('Exam date')],
  },
  { name: 'course-detail', route: DETAIL },
  { name: 'course-detail-end', route: DETAIL, steps: [scrollToEnd] },
  { name: 'course-detail-empty', route: '/course/ana140' },
  { name: 'course-detail-exam-today', route: DETAIL, data: EXAM_WEEK },
  { name: 'course-detail-archived', route: DETAIL, steps: [createPressStep('Archive')] },
  { name: 'course-detail-longest', route: DETAIL, data: LONGEST_TEXT },
  {
    name: 'course-detail-longest-input',
    route: DETAIL,
    data: LONGEST_TEXT,
    steps: [createPressStep('Add topic'), createPressStep('Save topic')],
  },
  { name: 'course-detail-non-latin', route: DETAIL, data: NON_LATIN_TEXT },
  { name: 'course-detail-delete', route: DETAIL, steps: [createPressStep('Delete')] },
  {
    name: 'topic-input',
    route: DETAIL,
    steps: [
      createPressStep('Add topic'),
      createFillStep('Topic title', 'VLANs'),
      createPressStep('Save topic'),
    ],
  },
  {
    name: 'topic-no-results',
    route: '/course/dbs130',
    steps: [createPressStep('Joins, In Progress'), createPressStep(/^In Progress/, 'radio')],
  },
  { name: 'topic-menu', route: DETAIL, steps: [openTopicMenu] },
  {
    name: 'topic-menu-save-failure',
    route: DETAIL,
    steps: [openTopicMenu, failStorageWrites, createPressStep('Move up')],
  },
  { name: 'topic-rename', route: DETAIL, steps: [openTopicMenu, createPressStep('Rename')] },
  {
    name: 'topic-rename-discard',
    route: DETAIL,
    steps: [
      openTopicMenu,
      createPressStep('Rename'),
      createFillStep('Topic title', 'CIDR'),
      (page) => page.keyboard.press('Escape'),
    ],
  },
  { name: 'topic-undo', route: DETAIL, steps: [openTopicMenu, createPressStep('Delete')] },
  { name: 'syllabus-paste', route: SYLLABUS, steps: [pasteSyllabus] },
  { name: 'syllabus-no-topics', route: SYLLABUS, steps: [reviewTopics] },
  { name: 'syllabus-review', route: SYLLABUS, steps: [pasteSyllabus, reviewTopics] },
  {
    name: 'syllabus-review-too-long',
    route: SYLLABUS,
    steps: [
      createFillStep('Syllabus text', `1. ${'A long title '.repeat(13)}`),
      reviewTopics,
      createPressStep('Add 1 topic'),
    ],
  },
];
