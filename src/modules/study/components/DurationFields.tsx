import type { ReactNode } from 'react';

import type { FieldBinding } from '@/components/form/fieldTypes';
import { TextField } from '@/components/form/TextField';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Row } from '@/components/ui/Row';
import { formatDuration } from '@/lib/duration';
import { parseDurationText, toDurationText } from '@/modules/study/model/sessionFormValues';

type DurationFieldsProps = {
  hoursField: FieldBinding<string>;
  minutesField: FieldBinding<string>;
  onHoursSubmit: () => void;
};

const PRESET_MINUTES = [25, 45, 60, 120];

export function DurationFields({
  hoursField,
  minutesField,
  onHoursSubmit,
}: DurationFieldsProps): ReactNode {
  const totalMinutes = parseDurationText({ hours: hoursField.value, minutes: minutesField.value });

  function handlePresetPress(presetMinutes: number): void {
    const { hours, minutes } = toDurationText(presetMinutes);
    hoursField.onChange(hours);
    minutesField.onChange(minutes);
  }

  return (
    <Column gap="sm">
      <EqualColumns>
        <TextField
          {...hoursField}
          label="Hours"
          placeholder="0"
          keyboardType="decimal-pad"
          selectTextOnFocus
          returnKeyType="next"
          onSubmitEditing={onHoursSubmit}
        />
        <TextField
          {...minutesField}
          label="Minutes"
          placeholder="0"
          keyboardType="number-pad"
          selectTextOnFocus
          returnKeyType="done"
        />
      </EqualColumns>
      <Row role="radiogroup" canWrap>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === totalMinutes}
            onPress={() => handlePresetPress(minutes)}
          />
        ))}
      </Row>
    </Column>
  );
}
