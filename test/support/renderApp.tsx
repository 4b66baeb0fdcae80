import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import type { StoredData } from '@/storage/storedData';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { TestDateTimePicker } from '@test/support/TestDateTimePicker';

type RenderAppOptions = {
  route?: string;
  /** The initial content of a new storage. */
  data?: Partial<StoredData>;
  storage?: MemoryStorage;
  /** A local date and time. The default is a Tuesday morning. */
  now?: string;
  services?: Partial<Services>;
};

/** Mounts the real routes with fake timers and in-memory services. */
export async function renderApp(options: RenderAppOptions = {}) {
  const {
    route = '/',
    data,
    storage = new MemoryStorage(data),
    now = '2026-03-10T09:41',
  } = options;
  const services: Services = {
    openStorage: () => storage,
    generateId: () => randomUUID(),
    playHapticFeedback: jest.fn(),
    setNativeAppearance: jest.fn(),
    getAccessibleTimeout: (timeoutMs) => Promise.resolve(timeoutMs),
    DateTimePicker: TestDateTimePicker,
    ...options.services,
  };

  function ServicesWrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  jest.useFakeTimers({ now: new Date(now) });
  const { getPathname } = renderRouter('./app', { initialUrl: route, wrapper: ServicesWrapper });
  // Lets the fonts load.
  await act(async () => {});
  return { storage, services, getPathname };
}

/** Discards everything in memory, as a kill does, and launches again from `storage`. */
export async function relaunchApp(storage: MemoryStorage, options: RenderAppOptions = {}) {
  screen.unmount();
  return renderApp({ ...options, storage });
}
