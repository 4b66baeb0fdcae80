import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { StackNavigator } from '@/components/navigation/StackNavigator';
import { RootProviders } from '@/components/RootProviders';
import { StoreGate } from '@/modules/recovery/components/StoreGate';
import { FailureScreen } from '@/modules/recovery/screens/FailureScreen';
import { useAppFonts } from '@/theme/useAppFonts';

/** Puts the tabs under a deep-linked screen, so that Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen cause="render_error" onRetry={() => void retry()} />;
}

export default function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) {
    return null;
  }
  return (
    <StoreGate>
      <RootProviders>
        <StackNavigator />
      </RootProviders>
    </StoreGate>
  );
}
