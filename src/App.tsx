import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { routeContext } from '@/routeContext';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
