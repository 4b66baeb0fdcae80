import type { ReactNode } from 'react';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import type { IconName } from '@/components/ui/Icon';
import { SettingRow } from '@/modules/settings/components/SettingRow';

type ChoiceSettingRowProps<Value> = {
  icon: IconName;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceSettingRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceSettingRowProps<Value>): ReactNode {
  return (
    <SettingRow
      icon={icon}
      title={title}
      valueText={options.find((option) => option.value === value)?.title}
      renderEditor={(closeEditor) => (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={closeEditor}
        />
      )}
    />
  );
}
