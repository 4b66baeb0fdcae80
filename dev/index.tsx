import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/Services';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserStorage } from './browserStorage';
import { PreviewFrame } from './PreviewFrame';

const BROWSER_SERVICES: Services = {
  openStorage: () => browserStorage,
  generateId: () => crypto.randomUUID(),
  playHapticFeedback: () => {},
  setNativeAppearance: (appearance) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  getAccessibleTimeout: (timeoutMs) => Promise.resolve(timeoutMs),
  DateTimePicker: BrowserDateTimePicker,
};

function PreviewApp(): ReactNode {
  return (
    <PreviewFrame>
      <App services={BROWSER_SERVICES} />
    </PreviewFrame>
  );
}

registerRootComponent(PreviewApp);
