import type { ReactNode } from 'react';

import { Overlay } from '@/components/overlay/Overlay';
import { SheetRows } from '@/components/overlay/SheetRows';
import { Icon } from '@/components/ui/Icon';
import { getRowAccessibleName, ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';

export type SheetOption<Value> = Omit<ListRowProps, 'children'> & { value: Value };

type OptionSheetProps<Value> = {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function handleSelect(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Overlay variant="sheet" title={title} onClose={onClose}>
      <SheetRows>
        {options.map(({ value, ...row }) => (
          <Touchable
            key={String(value)}
            role="radio"
            aria-label={getRowAccessibleName(row)}
            aria-checked={value === selectedValue}
            onPress={() => handleSelect(value)}
          >
            <ListRow {...row}>
              {value === selectedValue && (
                <Icon name="checkmark-circle" color="primary" size="lg" />
              )}
            </ListRow>
          </Touchable>
        ))}
      </SheetRows>
    </Overlay>
  );
}
