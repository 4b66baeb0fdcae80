import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmationProvider } from '@/components/overlay/ConfirmationProvider';
import { ToastProvider } from '@/components/overlay/ToastProvider';
import { useStoreState } from '@/store/StoreContext';
import { AppearanceProvider } from '@/theme/AppearanceProvider';

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  const appearance = useStoreState((state) => state.preferences.appearance);
  return (
    <GestureHandlerRootView>
      <AppearanceProvider appearance={appearance}>
        <ToastProvider>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </ToastProvider>
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}
