import { EMPTY_DATA } from '@/storage/storedData';

import { scrollToEnd } from '../automation/pageActions';
import type { Scenario } from './Scenario';
import { LONGEST_TEXT } from './scenarioData';
import { createPickStep, createPressStep } from './steps';

const showWeek = createPressStep('Week', 'radio');

export const TIMETABLE_SCENARIOS: Scenario[] = [
  { name: 'timetable', route: '/timetable' },
  { name: 'timetable-end', route: '/timetable', steps: [scrollToEnd, scrollToEnd] },
  { name: 'timetable-empty', route: '/timetable', data: EMPTY_DATA },
  { name: 'timetable-longest', route: '/timetable', data: LONGEST_TEXT },
  { name: 'timetable-week', route: '/timetable', steps: [showWeek] },
  { name: 'timetable-week-empty', route: '/timetable', data: EMPTY_DATA, steps: [showWeek] },
  { name: 'timetable-week-longest', route: '/timetable', data: LONGEST_TEXT, steps: [showWeek] },
  { name: 'slot-form', route: '/slot/net101-slot-0' },
  {
    name: 'slot-form-overlap',
    route: '/slot/new?courseId=web120&day=2&startTime=10:00',
    steps: [createPressStep('Wednesday', 'checkbox')],
  },
  {
    name: 'slot-form-errors',
    route: '/slot/new',
    steps: [createPickStep('End time', '08:00'), createPressStep('Save')],
  },
  {
    name: 'slot-form-course-picker',
    route: '/slot/net101-slot-0',
    steps: [createPressStep('Course')],
  },
  { name: 'slot-form-no-courses', route: '/slot/new', data: EMPTY_DATA },
  { name: 'slot-form-longest', route: '/slot/ana140-slot-0', data: LONGEST_TEXT },
];
