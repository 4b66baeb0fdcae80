import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActions } from '@/store/StoreContext';

type UnsavedNotePromptProps = {
  message: string;
  /** Called once the stored draft is removed. */
  onDiscarded?: () => void;
  /** The action that keeps the draft. */
  children: ReactNode;
};

export function UnsavedNotePrompt({
  message,
  onDiscarded,
  children,
}: UnsavedNotePromptProps): ReactNode {
  const { discardNoteDraft } = useActions();

  function handleDiscard(): void {
    if (discardNoteDraft().status === 'saved') {
      onDiscarded?.();
    }
  }

  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <EmptyState icon="create" title="You have an unsaved note" message={message}>
          <Column gap="md">
            {children}
            <Button label="Discard" variant="tinted" tone="danger" onPress={handleDiscard} />
          </Column>
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
