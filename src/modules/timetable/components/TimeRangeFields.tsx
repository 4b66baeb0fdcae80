import type { ReactNode } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import type { FieldBinding } from '@/components/form/fieldTypes';
import { EqualColumns } from '@/components/ui/EqualColumns';
import type { ClockTime, TimeFormat } from '@/lib/clockTime';
import { shiftEndTime } from '@/modules/timetable/model/slotDefaults';
import { useTimeFormat } from '@/store/selectorHooks';

type TimeRangeFieldsProps = {
  startField: FieldBinding<ClockTime>;
  endField: FieldBinding<ClockTime>;
};

const FIELD_MIN_WIDTHS: Record<TimeFormat, number> = { '24h': 112, '12h': 132 };

export function TimeRangeFields({ startField, endField }: TimeRangeFieldsProps): ReactNode {
  const timeFormat = useTimeFormat();

  function handleStartChange(startTime: ClockTime): void {
    startField.onChange(startTime);
    endField.onChange(
      shiftEndTime({ startTime: startField.value, endTime: endField.value }, startTime),
    );
  }

  return (
    <EqualColumns minColumnWidth={FIELD_MIN_WIDTHS[timeFormat]}>
      <DateTimeField {...startField} mode="time" label="Start time" onChange={handleStartChange} />
      <DateTimeField {...endField} mode="time" label="End time" />
    </EqualColumns>
  );
}
