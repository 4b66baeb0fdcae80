import type { Page } from 'playwright-core';

import { fillField, pickValue, pressControl, type ControlRole } from '../automation/pageActions';

export type Step = (page: Page) => Promise<unknown>;

export function createPressStep(name: string | RegExp, role?: ControlRole): Step {
  return (page) => pressControl(page, name, role);
}

export function createFillStep(label: string, text: string): Step {
  return (page) => fillField(page, label, text);
}

export function createPickStep(label: string, value: string): Step {
  return (page) => pickValue(page, label, value);
}

export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate('void (Storage.prototype.setItem = null)');
}

export async function failStorageReads(page: Page): Promise<void> {
  await page.addInitScript('Storage.prototype.getItem = null');
  await page.reload();
}

/** Removes a method that every search calls, so that rendering a searchable list throws. */
export async function failSearchRendering(page: Page): Promise<void> {
  await page.evaluate('void (String.prototype.normalize = null)');
}
