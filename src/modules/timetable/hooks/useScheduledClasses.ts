import { useMemo } from 'react';

import {
  listScheduledClasses,
  type ScheduledClass,
} from '@/modules/timetable/model/scheduledClass';
import { useActiveCourses } from '@/store/selectorHooks';
import { useStoreState } from '@/store/StoreContext';

/** Returns the classes of the active courses in the order of the week. */
export function useScheduledClasses(): readonly ScheduledClass[] {
  const slots = useStoreState((state) => state.slots);
  const courses = useActiveCourses();
  return useMemo(() => listScheduledClasses(slots, courses), [slots, courses]);
}
