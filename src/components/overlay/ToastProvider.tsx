import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabBarInset } from '@/components/layout/bottomInsets';
import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { ToastMessage } from '@/components/overlay/ToastMessage';
import { useToastLifecycle } from '@/components/overlay/useToastLifecycle';
import { useRequiredContext } from '@/services/useRequiredContext';

/** Registers an open overlay, and returns the function that unregisters it. */
type RegisterOverlay = () => () => void;

const OverlayRegistryContext = createContext<RegisterOverlay | null>(null);

/** Hides the root toast while the caller is mounted. A Modal covers it, and so shows its own. */
export function useOverlayRegistration(): void {
  const registerOverlay = useRequiredContext(OverlayRegistryContext, 'OverlayRegistryContext');
  useEffect(() => registerOverlay(), [registerOverlay]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const marginBottom = useTabBarInset();
  const [overlayCount, setOverlayCount] = useState(0);
  useToastLifecycle();

  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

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
