import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PREVIEW_ADDRESS = '127.0.0.1:4173';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const screenshotProjects = [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}-${colorScheme}`,
    testDir: 'test/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://${PREVIEW_ADDRESS}`,
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: PHONE_VIEWPORT,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'e2e', testDir: 'test/e2e' }, ...screenshotProjects],
  webServer: {
    command: `serve dev/dist --listen tcp://${PREVIEW_ADDRESS} --no-clipboard --no-compression`,
    url: `http://${PREVIEW_ADDRESS}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
