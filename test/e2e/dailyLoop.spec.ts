import { expect } from '@playwright/test';

import { test } from '../preview';

test('retains onboarding, an answer and a corrected day after a restart', async ({
  preview,
  page,
}) => {
  await preview.open('fresh');
  await preview.press('Get started');
  await preview.press('Remind me');
  await preview.press('Start my run');
  await preview.press('No');
  await preview.press('Calendar', 'tab');
  await preview.press(/January 20/);
  await preview.press('Essentials', 'radio');
  await preview.fill('Amount', '14,99');
  await preview.fill('Note', 'Bus pass');
  await preview.press('Save');
  await expect(preview.findText('$14.99')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('2 day run')).toBeVisible();
  await preview.press('Calendar', 'tab');
  await expect(preview.findByRole('button', /\$14\.99 Bus pass/)).toBeVisible();
});

test('shows the previous month on a swipe', async ({ preview }) => {
  await preview.open('free');
  await preview.press('Calendar', 'tab');

  await preview.dragBy(preview.findByRole('button', /January 12/), 160, 0);

  await expect(preview.findByRole('heading', 'December 2026')).toBeVisible();
});

test.describe('at 375 × 667', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  for (const clockOffset of ['reset', '+1 day', '+1 week']) {
    test(`shows No and Yes without scrolling at clock offset ${clockOffset}`, async ({
      preview,
    }) => {
      await preview.open('free');

      await preview.setControl('Clock offset', clockOffset);

      await expect(preview.findByRole('button', 'Yes')).toBeInViewport({ ratio: 1 });
    });
  }
});

test.describe('the control panel', () => {
  test('is absent at phone width', async ({ preview }) => {
    await preview.open('free');

    await expect(preview.findByRole('heading', 'Control panel')).toBeHidden();
  });

  test('switches the scenario beside the app on a wide window', async ({ preview, page }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await preview.open('fresh');

    await preview.press('ten-years', 'radio');

    await expect(page.getByLabel('12 day run')).toBeVisible();
  });
});
