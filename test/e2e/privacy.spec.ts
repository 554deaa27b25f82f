import { expect } from '@playwright/test';

import { test } from '../preview';

test('sends no request off localhost while answering, browsing and exporting', async ({
  preview,
  page,
}) => {
  const hostnames = new Set<string>();
  page.on('request', (request) => hostnames.add(new URL(new URL(request.url()).origin).hostname));

  await preview.open('pro');
  await preview.press('No');
  for (const tab of ['Calendar', 'Urges', 'Waiting', 'Progress']) await preview.press(tab, 'tab');
  await preview.press('Settings');
  await preview.downloadFile(/^Export CSV/);

  expect([...hostnames]).toEqual(['127.0.0.1']);
});
