import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

/** Requests to this origin are answered from dev/dist, so no server listens on it. */
const PREVIEW_ORIGIN = 'http://localhost:8099';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const DIST_DIRECTORY = path.resolve(__dirname, '../dist');
const ACTION_TIMEOUT_MS = 30_000;

type PreviewOptions = Pick<
  BrowserContextOptions,
  'colorScheme' | 'deviceScaleFactor' | 'reducedMotion' | 'timezoneId' | 'viewport'
> & {
  /** The initial text of each storage key. */
  storageEntries?: Record<string, string>;
};

type Preview = {
  page: Page;
  /** Console warnings and errors, uncaught exceptions, and blocked requests to other origins. */
  problems: string[];
};

/** A path without a file extension is a route of the app. */
function resolveDistFile(pathname: string): string {
  return path.join(
    DIST_DIRECTORY,
    path.extname(pathname) === '' ? 'index.html' : decodeURIComponent(pathname),
  );
}

/** Returns a blank page on which `page.goto(route)` loads the exported preview. */
export async function openPreview(
  browser: Browser,
  { storageEntries = {}, ...contextOptions }: PreviewOptions = {},
): Promise<Preview> {
  if (!existsSync(DIST_DIRECTORY)) {
    throw new Error(`Missing directory: ${DIST_DIRECTORY}. Run "npm run build:preview" first.`);
  }
  const localStorage = Object.entries(storageEntries).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    baseURL: PREVIEW_ORIGIN,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'UTC',
    storageState: { cookies: [], origins: [{ origin: PREVIEW_ORIGIN, localStorage }] },
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  await page.route('**', (route) => {
    const url = new URL(route.request().url());
    if (url.origin === PREVIEW_ORIGIN) {
      return route.fulfill({ path: resolveDistFile(url.pathname) });
    }
    problems.push(`Request to another origin: ${url.href}`);
    return route.abort();
  });
  return { page, problems };
}
