import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTabBarInset } from '@/components/layout/bottomInsets';
import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { ToastMessage } from '@/components/overlay/ToastMessage';
import { useRequiredContext } from '@/services/useRequiredContext';
import { useActions, useStoreState } from '@/store/StoreContext';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;

/** Registers an open overlay, and returns the function that unregisters it. */
type RegisterOverlay = () => () => void;

const OverlayRegistryContext = createContext<RegisterOverlay | null>(null);

/** Hides the root toast while the caller is mounted. A Modal covers it, and so shows its own. */
export function useOverlayRegistration(): void {
  const registerOverlay = useRequiredContext(OverlayRegistryContext, 'OverlayRegistryContext');
  useEffect(() => registerOverlay(), [registerOverlay]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const toast = useStoreState((state) => state.toast);
  const { dismissToast } = useActions();
  const marginBottom = useTabBarInset();
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      dismissToast,
      toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  return (
    <OverlayRegistryContext value={registerOverlay}>
      {children}
      <KeyboardAvoider style={styles.layer}>
        <View style={[styles.layer, { marginBottom }]}>
          {overlayCount === 0 && <ToastMessage />}
        </View>
      </KeyboardAvoider>
    </OverlayRegistryContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
