import path from 'node:path';

import type { Page } from '@playwright/test';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../dev/dist');

/** Answers every request of `page` from the built preview, so that no server is needed. */
export async function routePreview(page: Page): Promise<void> {
  await page.route('**', (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, decodeURIComponent(pathname)) });
  });
}
