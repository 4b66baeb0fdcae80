import { EMPTY_DATA } from '@/storage/storedData';

import { scrollToEnd } from '../automation/pageActions';
import type { Scenario } from './Scenario';
import { EXAM_WEEK, FORGOTTEN_TIMER, LONGEST_TEXT, RUNNING_TIMER } from './scenarioData';
import { createFillStep, createPressStep } from './steps';

export const STUDY_SCENARIOS: Scenario[] = [
  { name: 'study', route: '/study' },
  { name: 'study-empty', route: '/study', data: EMPTY_DATA },
  { name: 'study-past-week', route: '/study', steps: [createPressStep('Previous week')] },
  { name: 'study-over-target', route: '/study', data: EXAM_WEEK },
  { name: 'study-longest', route: '/study', data: LONGEST_TEXT },
  { name: 'study-longest-end', route: '/study', data: LONGEST_TEXT, steps: [scrollToEnd] },
  {
    name: 'study-target',
    route: '/study',
    steps: [
      createPressStep('Set target'),
      createFillStep('Hours per week', '200'),
      createPressStep('Save'),
    ],
  },
  { name: 'timer-course-picker', route: '/study', steps: [createPressStep('Start timer')] },
  { name: 'timer-running', route: '/study', data: RUNNING_TIMER },
  { name: 'timer-paused', route: '/study', data: FORGOTTEN_TIMER },
  {
    name: 'timer-discard',
    route: '/study',
    data: RUNNING_TIMER,
    steps: [createPressStep('Discard timer')],
  },
  { name: 'session-form', route: '/session/session-1' },
  {
    name: 'session-form-errors',
    route: '/session/timer',
    data: FORGOTTEN_TIMER,
    steps: [createPressStep('Save')],
  },
  { name: 'insights', route: '/insights' },
  { name: 'insights-empty', route: '/insights', data: EMPTY_DATA },
];
