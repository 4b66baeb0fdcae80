import type { CalendarDate } from '@/lib/calendarDate';
import type { StoredData } from '@/storage/storedData';

export type Toast = {
  kind: 'success' | 'error';
  message: string;
  onUndo?: () => void;
};

export type StoreState = StoredData & {
  toast: Toast | null;
  /** The Monday of the week that Study shows; null follows the current week. */
  selectedWeekStart: CalendarDate | null;
};

/** With any status other than `saved`, no collection has changed, in the state or in storage. */
export type ActionResult =
  | { status: 'saved' }
  | { status: 'invalid'; errors: Record<string, string | undefined> }
  | { status: 'not_found' }
  | { status: 'write_failed' };
