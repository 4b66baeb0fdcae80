import type { ReactNode } from 'react';

import { getRowAccessibleName, ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';

type PressableRowProps = ListRowProps & {
  /** What `children` show, for a screen reader. */
  accessibleValue?: string;
  /** Undefined disables the row. */
  onPress: (() => void) | undefined;
};

export function PressableRow({
  accessibleValue,
  onPress,
  ...rowProps
}: PressableRowProps): ReactNode {
  return (
    <Touchable
      aria-label={getRowAccessibleName(rowProps)}
      aria-valuetext={accessibleValue}
      onPress={onPress}
    >
      <ListRow {...rowProps} />
    </Touchable>
  );
}
