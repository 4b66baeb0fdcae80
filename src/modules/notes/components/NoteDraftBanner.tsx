import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { PressableRow } from '@/components/ui/PressableRow';
import { getDraftTitle } from '@/modules/notes/model/getDraftTitle';
import { useStoreState } from '@/store/StoreContext';

/** Offers the stored draft, if there is one. */
export function NoteDraftBanner(): ReactNode {
  const isFocused = useIsFocused();
  // An open form stores its draft at each keystroke, which must not render the screens under it.
  const draft = useStoreState((state) => (isFocused ? state.noteDraft : null));
  if (!draft) {
    return null;
  }
  return (
    <ListCard>
      <PressableRow
        icon="create"
        tone="warning"
        title="Continue your unsaved note"
        subtitle={getDraftTitle(draft)}
        onPress={() => router.navigate(ROUTES.noteDraft)}
      >
        <Icon name="chevron-forward" color="muted" size="sm" />
      </PressableRow>
    </ListCard>
  );
}
