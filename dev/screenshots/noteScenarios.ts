import { EMPTY_DATA } from '@/storage/storedData';

import type { Scenario } from './Scenario';
import { LONGEST_TEXT, NON_LATIN_TEXT, UNSAVED_NOTE } from './scenarioData';
import { createFillStep, createPressStep } from './steps';

const NOTE = '/note/net101-note-0';

export const NOTE_SCENARIOS: Scenario[] = [
  { name: 'notes', route: '/notes' },
  { name: 'notes-search', route: '/notes', steps: [createFillStep('Search notes', 'subnet')] },
  { name: 'notes-no-results', route: '/notes', steps: [createFillStep('Search notes', 'c++')] },
  { name: 'notes-empty', route: '/notes', data: EMPTY_DATA },
  { name: 'notes-draft', route: '/notes', data: UNSAVED_NOTE },
  { name: 'notes-longest', route: '/notes', data: LONGEST_TEXT },
  { name: 'notes-non-latin', route: '/notes', data: NON_LATIN_TEXT },
  { name: 'notes-of-course', route: '/course/net101/notes' },
  {
    name: 'notes-undo',
    route: '/notes',
    steps: [createPressStep(/^Flexbox or grid/), createPressStep('Delete')],
  },
  { name: 'note-view', route: NOTE },
  { name: 'note-view-longest', route: NOTE, data: LONGEST_TEXT },
  { name: 'note-form', route: `${NOTE}/edit` },
  { name: 'note-form-errors', route: '/note/new', steps: [createPressStep('Save')] },
  {
    name: 'note-form-draft-no-courses',
    route: '/note/draft',
    data: { ...EMPTY_DATA, noteDraft: UNSAVED_NOTE.noteDraft },
  },
  { name: 'note-form-earlier-draft', route: '/note/new', data: UNSAVED_NOTE },
];
