import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { TimeRange } from '@/lib/clockTime';
import type { Weekday } from '@/lib/weekday';
import { useScheduledClasses } from '@/modules/timetable/hooks/useScheduledClasses';
import {
  findOverlappingClasses,
  formatOverlapWarning,
} from '@/modules/timetable/model/classOverlap';
import { formatSlotTime } from '@/modules/timetable/model/scheduledClass';
import { useTimeFormat } from '@/store/selectorHooks';

type OverlapNoticeProps = { slotId: string; days: readonly Weekday[]; timeRange: TimeRange };

export function OverlapNotice({ slotId, days, timeRange }: OverlapNoticeProps): ReactNode {
  const classes = useScheduledClasses();
  const timeFormat = useTimeFormat();
  const overlappingClasses = days.flatMap((day) =>
    findOverlappingClasses({ id: slotId, day, ...timeRange }, classes),
  );
  const warning = formatOverlapWarning(overlappingClasses);
  if (warning === undefined) {
    return null;
  }
  const times = new Set(overlappingClasses.map(({ slot }) => formatSlotTime(slot, timeFormat)));
  return <Notice title={warning} message={`${[...times].join(', ')}. You can still save.`} />;
}
