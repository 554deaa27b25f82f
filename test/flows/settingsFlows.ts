import type { ScreenFlow } from './screenFlow';

export const settingsFlows: Record<string, ScreenFlow> = {
  async settings(preview, inspect) {
    await preview.open('pro');
    await preview.press('Settings');
    await inspect('top');
    await preview.findByRole('button', 'Delete all data').scrollIntoViewIfNeeded();
    await inspect('bottom');
    await preview.press('Privacy');
    await inspect('privacy');
    await preview.press('Back');
    await preview.press('Add a widget');
    await inspect('widget-guide');
    await preview.press('Back');
    await preview.press(/^Currency/);
    await inspect('currency');
    await preview.fill('Search currencies', 'doubloon');
    await inspect('currency-no-match');
    await preview.press('Back');
    await preview.setControl('Notification permission', 'denied');
    await preview.press(/^Reminder/);
    await inspect('reminder-denied');
  },

  async categories(preview, inspect) {
    await preview.open('free');
    await preview.press('Settings');
    await preview.press(/^Essential categories/);
    await preview.press('Edit Bills');
    await preview.press('Archive this category');
    await preview.press('Add a category');
    await preview.fill('Name', 'rent');
    await preview.press('Save');
    await inspect('duplicate-name');
    await preview.fill('Name', 'Prescriptions and the dentist');
    await preview.press('Save');
    await inspect('list');
    for (let archivedCount = 0; archivedCount < 4; archivedCount += 1) {
      await preview.press(/^Edit /);
      await preview.press('Archive this category');
    }
    await inspect('empty');
  },

  async finishes(preview, inspect) {
    await preview.open('free');
    await preview.press('Settings');
    await preview.press(/^Dial finish/);
    await preview.press(/^Aurora/, 'radio');
    await inspect('locked');
    await preview.setControl('Billing state', 'lifetime');
    await preview.press('Brass', 'radio');
    await inspect('pro');
  },
};
