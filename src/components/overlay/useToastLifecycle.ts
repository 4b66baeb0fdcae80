import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useActions, useStoreState } from '@/store/StoreContext';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;

/** Announces each toast to screen readers, and dismisses it after its duration. */
export function useToastLifecycle(): void {
  const toast = useStoreState((state) => state.toast);
  const { dismissToast } = useActions();
  const { getAccessibleTimeout } = useServices();
  const [undoDurationMs, setUndoDurationMs] = useState(UNDO_TOAST_DURATION_MS);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
    if (toast?.onUndo) {
      void getAccessibleTimeout(UNDO_TOAST_DURATION_MS).then(setUndoDurationMs);
    }
  }, [toast, getAccessibleTimeout]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(dismissToast, toast.onUndo ? undoDurationMs : TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, undoDurationMs, dismissToast]);
}
