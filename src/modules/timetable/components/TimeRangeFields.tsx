import { useState, type ReactNode } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import type { FieldBinding } from '@/components/form/fieldTypes';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { fromMinuteOfDay, type ClockTime, type TimeFormat, type TimeRange } from '@/lib/clockTime';
import { MINUTES_PER_DAY } from '@/lib/duration';
import { shiftEndTime } from '@/modules/timetable/model/slotDefaults';
import { useTimeFormat } from '@/store/selectorHooks';

type TimeRangeFieldsProps = {
  startField: FieldBinding<ClockTime>;
  endField: FieldBinding<ClockTime>;
};

const FIELD_MIN_WIDTHS: Record<TimeFormat, number> = { '24h': 112, '12h': 132 };
const LAST_END_TIME = fromMinuteOfDay(MINUTES_PER_DAY);

export function TimeRangeFields({ startField, endField }: TimeRangeFieldsProps): ReactNode {
  const timeFormat = useTimeFormat();
  // Holds the duration while the end time is clamped, so that an earlier start time restores it.
  const [unclampedRange, setUnclampedRange] = useState<TimeRange | null>(null);

  function handleStartChange(startTime: ClockTime): void {
    const range = unclampedRange ?? { startTime: startField.value, endTime: endField.value };
    const endTime = shiftEndTime(range, startTime);
    setUnclampedRange(endTime === LAST_END_TIME ? range : null);
    startField.onChange(startTime);
    endField.onChange(endTime);
  }

  function handleEndChange(endTime: ClockTime): void {
    setUnclampedRange(null);
    endField.onChange(endTime);
  }

  return (
    <EqualColumns minColumnWidth={FIELD_MIN_WIDTHS[timeFormat]}>
      <DateTimeField {...startField} mode="time" label="Start time" onChange={handleStartChange} />
      <DateTimeField {...endField} mode="time" label="End time" onChange={handleEndChange} />
    </EqualColumns>
  );
}
