import path from 'node:path';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../../scripts/launchChromium';
import { openPreview, PHONE_VIEWPORT } from '../automation/openPreview';
import { serializeData } from '../sample/serializeData';
import { COURSE_SCENARIOS } from './courseScenarios';
import { GENERAL_SCENARIOS } from './generalScenarios';
import { NOTE_SCENARIOS } from './noteScenarios';
import type { Scenario } from './Scenario';
import { SAMPLE_TERM, SCENARIO_DATE } from './scenarioData';
import { STUDY_SCENARIOS } from './studyScenarios';
import { TIMETABLE_SCENARIOS } from './timetableScenarios';

const OUTPUT_DIRECTORY = path.join(__dirname, 'output');
const RENDER_DELAY_MS = 300;

const SCENARIOS = [
  GENERAL_SCENARIOS,
  COURSE_SCENARIOS,
  TIMETABLE_SCENARIOS,
  NOTE_SCENARIOS,
  STUDY_SCENARIOS,
].flat();

const VARIANTS = [
  { directory: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { directory: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { directory: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
] as const;

async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  { directory, ...display }: (typeof VARIANTS)[number],
): Promise<void> {
  const {
    name,
    route,
    data = SAMPLE_TERM,
    storageOverrides,
    time = '09:41',
    steps = [],
  } = scenario;
  const { page, problems } = await openPreview(browser, {
    ...display,

    reducedMotion: 'reduce',
    storageEntries: { ...serializeData(data), ...storageOverrides },
  });
  await page.clock.setSystemTime(`${SCENARIO_DATE}T${time}:00Z`);
  await page.goto(route);
  await page.getByRole('heading').first().waitFor();
  for (const runStep of steps) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await runStep(page);
  }
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directory, `${name}.png`) });
  await page.close();
  if (problems.length > 0 && !scenario.isErrorExpected) {
    throw new Error(`Problems in scenario ${name}:\n${problems.join('\n')}`);
  }
}

/** Captures the scenarios whose name starts with one of `namePrefixes`, or all if it is empty. */
async function captureScreenshots(namePrefixes: string[]): Promise<void> {
  const scenarios = SCENARIOS.filter(
    ({ name }) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  const browser = await launchChromium();
  try {
    for (const scenario of scenarios) {
      await Promise.all(VARIANTS.map((variant) => captureScenario(browser, scenario, variant)));
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${scenarios.length * VARIANTS.length} screenshots to ${OUTPUT_DIRECTORY}`);
}

void captureScreenshots(process.argv.slice(2));
