import type { ReactNode } from 'react';

import { Overlay } from '@/components/overlay/Overlay';
import { SheetRows } from '@/components/overlay/SheetRows';
import { Icon } from '@/components/ui/Icon';
import { getRowAccessibleName, ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useDeferredTail } from '@/components/ui/useDeferredTail';

export type SheetOption<Value> = Omit<ListRowProps, 'children'> & { value: Value };

type OptionSheetProps<Value> = {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** Enough to fill the sheet to its maximum height, so that later rows do not resize it. */
const INITIAL_OPTION_COUNT = 12;

export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const mountedOptions = useDeferredTail(options, INITIAL_OPTION_COUNT);

  function handleSelect(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Overlay variant="sheet" title={title} onClose={onClose}>
      <SheetRows>
        {mountedOptions.map(({ value, ...row }) => (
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
