import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { launchChromium } from './launchChromium';

const ICON_DIRECTORY = path.resolve(__dirname, '../assets/icon');

const ICONS = [
  { name: 'icon', sizePx: 1024, isTransparent: false },
  { name: 'adaptive-background', sizePx: 1024, isTransparent: false },
  { name: 'adaptive-foreground', sizePx: 1024, isTransparent: true },
  { name: 'adaptive-monochrome', sizePx: 1024, isTransparent: true },
  { name: 'mark', sizePx: 192, isTransparent: true },
];

/** Renders each SVG file in `ICON_DIRECTORY` to a PNG file of the same name. */
async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const { name, sizePx, isTransparent } of ICONS) {
      const basePath = path.join(ICON_DIRECTORY, name);
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.goto(pathToFileURL(`${basePath}.svg`).href);
      await page.screenshot({ path: `${basePath}.png`, omitBackground: isTransparent });
      console.log(`Rendered ${name}.png (${sizePx} px)`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
