import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ROUTES } from '@/components/navigation/routes';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { getDraftTitle } from '@/modules/notes/model/getDraftTitle';
import { useActions, useStoreState } from '@/store/StoreContext';

/** There is one draft, so an earlier one is continued or discarded before a form overwrites it. */
export function NoteDraftGate({ children }: { children: ReactNode }): ReactNode {
  const storedDraft = useStoreState((state) => state.noteDraft);
  const [earlierDraft, setEarlierDraft] = useState(storedDraft);
  const { discardNoteDraft } = useActions();

  function handleDiscard(): void {
    if (discardNoteDraft().status === 'saved') {
      setEarlierDraft(null);
    }
  }

  if (!earlierDraft) {
    return children;
  }
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <EmptyState
          icon="create"
          tone="warning"
          title="You have an unsaved note"
          message={`Finish “${getDraftTitle(earlierDraft)}” or discard it first.`}
        >
          <Column gap="md">
            <Button label="Continue writing" onPress={() => router.replace(ROUTES.noteDraft)} />
            <Button label="Discard" variant="tinted" tone="danger" onPress={handleDiscard} />
          </Column>
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
