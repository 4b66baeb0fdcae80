import type { ReactNode } from 'react';

import { HeaderBar } from '@/components/navigation/HeaderBar';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { IconButton } from '@/components/ui/IconButton';

type StackHeaderProps = {
  title?: string;
  /** The screen's actions. */
  children?: ReactNode;
};

export function StackHeader({ title, children }: StackHeaderProps): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <HeaderBar
      title={title}
      leading={<IconButton accessibleName="Back" icon="chevron-back" onPress={closeScreen} />}
      trailing={children}
    />
  );
}
