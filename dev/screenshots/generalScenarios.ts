import { EMPTY_DATA } from '@/storage/storedData';

import { scrollToEnd } from '../automation/pageActions';
import type { Scenario } from './Scenario';
import {
  ARCHIVED_TERM,
  EXAM_WEEK,
  LONGEST_TEXT,
  NEW_TERM,
  NON_LATIN_TEXT,
  RUNNING_TIMER,
  SAMPLE_TERM,
} from './scenarioData';
import { createPressStep, failSearchRendering, failStorageReads, failStorageWrites } from './steps';

const CORRUPT_COURSE = {
  courses: JSON.stringify([{ id: 'net101' }, ...SAMPLE_TERM.courses.slice(1)]),
};

export const GENERAL_SCENARIOS: Scenario[] = [
  { name: 'dashboard', route: '/' },
  { name: 'dashboard-end', route: '/', steps: [scrollToEnd] },
  { name: 'dashboard-evening', route: '/', time: '19:00', steps: [scrollToEnd] },
  { name: 'dashboard-empty', route: '/', data: EMPTY_DATA },
  { name: 'dashboard-new-term', route: '/', data: NEW_TERM },
  { name: 'dashboard-archived', route: '/', data: ARCHIVED_TERM },
  {
    name: 'dashboard-exam-week',
    route: '/',
    data: EXAM_WEEK,
    steps: [createPressStep('Show all 5')],
  },
  { name: 'dashboard-timer', route: '/', data: RUNNING_TIMER },
  { name: 'dashboard-longest', route: '/', data: LONGEST_TEXT },
  { name: 'dashboard-longest-end', route: '/', data: LONGEST_TEXT, steps: [scrollToEnd] },
  { name: 'dashboard-non-latin', route: '/', data: NON_LATIN_TEXT },
  { name: 'settings', route: '/settings' },
  { name: 'settings-appearance', route: '/settings', steps: [createPressStep('Appearance')] },
  { name: 'settings-time-format', route: '/settings', steps: [createPressStep('Time format')] },
  {
    name: 'settings-save-failure',
    route: '/settings',
    steps: [failStorageWrites, createPressStep('Appearance'), createPressStep('Dark', 'radio')],
  },
  {
    name: 'settings-delete-all',
    route: '/settings',
    steps: [createPressStep('Delete all data'), createPressStep('Delete')],
  },
  { name: 'recovery-corrupt', route: '/', storageOverrides: CORRUPT_COURSE },
  {
    name: 'recovery-reset-failure',
    route: '/',
    storageOverrides: { notes: '[{' },
    steps: [failStorageWrites, createPressStep('Reset data')],
  },
  { name: 'recovery-newer-version', route: '/', storageOverrides: { schemaVersion: '2' } },
  { name: 'recovery-storage-unavailable', route: '/', steps: [failStorageReads] },
  {
    name: 'recovery-render-error',
    route: '/',
    isErrorExpected: true,
    steps: [failSearchRendering, createPressStep('Courses', 'tab')],
  },
  { name: 'recovery-not-found', route: '/unknown' },
];
