import { Children, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';

/** A card of a few rows, with dividers between them. A long list uses CardRow instead. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card density="list">
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
