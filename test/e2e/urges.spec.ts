import { expect } from '@playwright/test';

import { buildWaitItem } from '../builders';
import { test } from '../preview';

test('acceptance 7: reorders the checklist by a drag and deletes by a swipe', async ({
  preview,
  page,
}) => {
  await preview.open('onboarded');
  await preview.press(/^Checklist/);
  await preview.press('Edit questions');

  await preview.dragBy(page.getByTestId('drag-handle').last(), 0, -330);
  await expect(page.getByRole('button', { name: /^Edit / }).first()).toContainText('What else');
  await preview.dragBy(preview.findByRole('button', /^Edit Do I own/), -160, 0);
  await preview.press('Delete');
  await preview.press('Back');

  await expect(page.getByRole('checkbox')).toHaveText([
    'What else could this money do?',
    'Did I want this before I saw it today?',
    'Will I still be using it in three months?',
    'Where will I keep it?',
  ]);
});

test('recycles rows while scrolling to the last of 500 waiting items', async ({
  preview,
  page,
}) => {
  const items = Array.from({ length: 500 }, (_, index) =>
    buildWaitItem(`Item ${index + 1}`, '2027-01-21T10:00Z'),
  );
  await preview.open('pro');
  await page.evaluate(
    (text) => localStorage.setItem('unspent:g1:waitItems', text),
    JSON.stringify(items),
  );
  await page.reload();
  await preview.press(/^Waiting/);
  await page.getByText('Item 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Item 500')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/^Item \d+$/).count()).toBeLessThan(60);
});
