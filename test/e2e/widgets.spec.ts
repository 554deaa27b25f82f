import { expect } from '@playwright/test';

import { type Preview, test } from '../preview';

async function openWidget(preview: Preview, testId: string) {
  await preview.openPanel();
  await preview.press('Widgets', 'tab');
  return preview.page.getByTestId(testId);
}

for (const testId of ['ios-systemMedium-light', 'android-medium-light']) {
  test(`shows an answer from ${testId} on the widget and on Today`, async ({ preview, page }) => {
    await preview.open('onboarded');
    const widget = await openWidget(preview, testId);

    await widget.getByRole('button', { name: /^No/ }).click();
    await expect(widget).toContainText('Today is kept');

    await preview.press('Hide panel');
    await expect(page.getByLabel('1 day run')).toBeVisible();
  });

  test(`opens the confirmation on a second tap of ${testId}`, async ({ preview }) => {
    await preview.open('onboarded');
    const widget = await openWidget(preview, testId);
    await widget.getByRole('button', { name: /^Yes/ }).click();

    await widget.getByText('Change answer').click();

    await expect(preview.findText('Recorded as spent')).toBeVisible();
  });

  test(`shows the question on ${testId} again on the next day`, async ({ preview }) => {
    await preview.open('onboarded');
    await preview.press('No');

    await preview.setControl('Clock offset', '+1 day');

    await expect(await openWidget(preview, testId)).toContainText('unnecessary today?');
  });
}
