import { useMemo } from 'react';

import { getWeek, type CalendarDate, type DateRange } from '@/lib/calendarDate';
import { useStoreState } from '@/store/StoreContext';

export function useSelectedWeek(today: CalendarDate): DateRange {
  const date = useStoreState((state) => state.selectedWeekStart) ?? today;
  return useMemo(() => getWeek(date), [date]);
}
