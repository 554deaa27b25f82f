// Regenerates the images for Android's widget picker in src/assets/widgets:
// npm run preview:build && npx tsx scripts/renderWidgetPreviews.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';
import { routePreview } from './routePreview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/assets/widgets');

async function renderWidgetPreviews(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: 2, locale: 'en-US', timezoneId: 'UTC' });
  await routePreview(page);
  await page.clock.setSystemTime('2027-01-21T20:00:00Z');
  await page.goto('http://localhost/index.html?scenario=free');
  await page.getByRole('tab', { name: 'Widgets' }).click();

  for (const size of ['small', 'medium']) {
    const selector = `[data-testid="android-${size}-light"]`;
    await page.locator(selector).screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${size}.png`),
      omitBackground: true,
      style: `:has(${selector}) { background: none !important; }`,
    });
  }
  await browser.close();
}

void renderWidgetPreviews();
