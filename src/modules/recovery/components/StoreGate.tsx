import { useState, type ReactNode } from 'react';

import { openStore } from '@/modules/recovery/model/openStore';
import { CorruptDataScreen } from '@/modules/recovery/screens/CorruptDataScreen';
import { FailureScreen } from '@/modules/recovery/screens/FailureScreen';
import { useServices } from '@/services/ServicesContext';
import { StoreContext } from '@/store/StoreContext';
import { AppearanceProvider } from '@/theme/AppearanceProvider';

/** Provides the store to `children`, or shows why the stored data cannot be opened. */
export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [result, setResult] = useState(() => openStore(services));

  function handleRetry(): void {
    setResult(openStore(services));
  }

  if (result.status === 'opened') {
    return <StoreContext value={result.store}>{children}</StoreContext>;
  }
  if (result.status === 'corrupt') {
    return (
      <AppearanceProvider appearance={result.preferences.appearance}>
        <CorruptDataScreen
          report={result.report}
          resetData={result.resetData}
          onReset={handleRetry}
        />
      </AppearanceProvider>
    );
  }
  return <FailureScreen cause={result.status} onRetry={handleRetry} />;
}
