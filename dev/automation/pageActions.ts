import type { Locator, Page } from 'playwright-core';

export type ControlRole = Parameters<Page['getByRole']>[0];

/** Of several matches, the last is the one in the topmost screen or overlay. */
export function locateControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role?: ControlRole,
): Promise<void> {
  await locateControl(page, name, role).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).last().fill(text);
}

/** Sets a date field to a YYYY-MM-DD `value`, or a time field to an HH:mm `value`. */
export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  await pressControl(page, label);
  await page.getByLabel(/^Choose a (date|time)$/).fill(value);
  await pressControl(page, 'Done');
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}
