import assert from 'node:assert/strict';

import { launchChromium } from '../../scripts/launchChromium';
import { openPreview } from './openPreview';
import { fillField, locateControl, pressControl } from './pageActions';

async function runSmokeTest(): Promise<void> {
  const browser = await launchChromium();
  try {
    const { page, problems } = await openPreview(browser);
    await page.goto('/');
    await pressControl(page, 'Add your first course');
    await fillField(page, 'Course code', 'net101');
    await fillField(page, 'Course name', 'Networking');
    await pressControl(page, 'Save');
    await locateControl(page, 'Networking', 'heading').waitFor();

    await page.reload();
    await pressControl(page, 'Back');
    await pressControl(page, 'Courses', 'tab');
    await locateControl(page, /^NET101, Networking/).waitFor();

    assert.deepEqual(problems, []);
    console.log('The preview keeps a course across a reload and makes no outside request.');
  } finally {
    await browser.close();
  }
}

void runSmokeTest();
