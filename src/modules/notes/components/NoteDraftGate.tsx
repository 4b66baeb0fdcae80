import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { UnsavedNotePrompt } from '@/modules/notes/components/UnsavedNotePrompt';
import { getDraftTitle } from '@/modules/notes/model/getDraftTitle';
import { useStoreState } from '@/store/StoreContext';

/** There is one draft, so an earlier one is continued or discarded before a form overwrites it. */
export function NoteDraftGate({ children }: { children: ReactNode }): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  // Once the form is open, the stored draft is its own.
  const draft = useStoreState((state) => (isFormOpen ? null : state.noteDraft));
  if (!isFormOpen && !draft) {
    setIsFormOpen(true);
  }

  if (!draft) {
    return children;
  }
  return (
    <UnsavedNotePrompt message={`Finish “${getDraftTitle(draft)}” or discard it first.`}>
      <Button label="Continue writing" onPress={() => router.replace(ROUTES.noteDraft)} />
    </UnsavedNotePrompt>
  );
}
