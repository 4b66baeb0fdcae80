import type { StoredData } from '@/storage/storedData';

import type { Step } from './steps';

export type Scenario = {
  name: string;
  route: string;
  /** Defaults to the sample term. */
  data?: StoredData;
  /** Raw texts that replace those of `data`. */
  storageOverrides?: Record<string, string>;
  /** An HH:mm time on the scenario date. */
  time?: string;
  /** Brings the loaded route into the state to capture. */
  steps?: Step[];
  /** Allows console errors, which otherwise fail the capture. */
  isErrorExpected?: boolean;
};
