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

/** With any status other than `saved`, neither the state nor the stored data has changed. */
export type ActionResult =
  | { status: 'saved' }
  | { status: 'invalid'; errors: Record<string, string | undefined> }
  | { status: 'not_found' }
  | { status: 'write_failed' };
