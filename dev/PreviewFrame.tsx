import type { ReactNode } from 'react';

import { getCurrentDate } from '@/lib/calendarDate';

import { failNextWrite } from './browserStorage';
import { createSampleTerm } from './sample/createSampleTerm';
import { serializeData } from './sample/serializeData';

import './preview.css';

function relaunchApp(): void {
  location.assign('/');
}

function loadSampleTerm(): void {
  if (localStorage.length > 0 && !confirm('Replace the data in this preview with a sample term?')) {
    return;
  }
  localStorage.clear();
  for (const [key, text] of Object.entries(serializeData(createSampleTerm(getCurrentDate())))) {
    localStorage.setItem(key, text);
  }
  relaunchApp();
}

function corruptNotes(): void {
  localStorage.setItem('notes', (localStorage.getItem('notes') ?? '[]').slice(0, -1));
  relaunchApp();
}

/** preview.css hides the controls in a window of phone width. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <aside className="preview-controls">
        <strong>Preview controls</strong>
        <button onClick={loadSampleTerm}>Load a sample term</button>
        <button onClick={failNextWrite}>Fail the next write</button>
        <button onClick={corruptNotes}>Corrupt the notes</button>
      </aside>
    </>
  );
}
