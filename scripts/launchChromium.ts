import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

function findChromiumExecutable(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH does not exist: ${CHROMIUM_PATH}`);
    }
    return CHROMIUM_PATH;
  }

  const executablePath = PATH.split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}

/** Launches headless Chromium from `CHROMIUM_PATH`, or from `PATH` when that is unset. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumExecutable(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
    ],
  });
}
