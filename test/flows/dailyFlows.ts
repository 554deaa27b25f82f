import type { ScreenFlow } from './screenFlow';

export const dailyFlows: Record<string, ScreenFlow> = {
  async onboarding(preview, inspect) {
    await preview.open('fresh');
    await inspect('welcome');
    await preview.press('Get started');
    await inspect('reminder');
    await preview.press('Remind me');
    await inspect('categories');
    await preview.press('Start my run');
    await inspect('day-zero');
    await preview.press('No');
    await inspect('first-answer');
    await preview.findByRole('button', 'Show me').scrollIntoViewIfNeeded();
    await inspect('widget-hint');
  },

  async today(preview, inspect) {
    await preview.open('pro');
    await inspect('question');
    await preview.press('No');
    await preview.findByRole('button', 'Undo').waitFor({ state: 'detached' });
    await inspect('kept');
    await preview.press('Edit');
    await preview.press('Spent', 'radio');
    await preview.press('Save');
    await inspect('spent');
    await preview.press('Use freeze');
    await inspect('frozen');
    await preview.setControl('Clock offset', '+1 day');
    await preview.press('Essentials only');
    await preview.press('Groceries', 'checkbox');
    await inspect('essentials-picker');
    await preview.press('Save');
    await inspect('essentials-milestone');
  },

  async backfill(preview, inspect) {
    await preview.open('free', '2027-01-21T23:20:00Z');
    await preview.setControl('Clock offset', '+1 hour');
    await inspect('after-midnight');
    await preview.setControl('Clock offset', 'reset', '+1 day');
    await inspect('yesterday');
    await preview.setControl('Clock offset', '+1 week');
    await inspect('long-gap');
    await preview.press('Catch up');
    await preview.press('Frozen', 'radio');
    await inspect('sheet');
    await preview.press('Mark all kept');
    await preview.openPanel();
    await preview.press('Notifications', 'tab');
    await preview.page.getByRole('button', { name: 'Tap Yes' }).first().click();
    await inspect('reminder-conflict');
  },

  async calendar(preview, inspect) {
    await preview.open('free');
    await preview.press('Calendar', 'tab');
    await inspect('month');
    await preview.press(/January 16/);
    await preview.press('Essentials', 'radio');
    await preview.press('Groceries', 'checkbox');
    await preview.fill('Amount', '62.40');
    await preview.fill('Note', 'Weekly shop. Left the candle on the shelf.');
    await inspect('day-editor');
    await preview.fill('Saved', '-3');
    await preview.press('Save');
    await inspect('day-editor-error');
    await preview.press('Delete this day');
    await inspect('delete-dialog');
    await preview.press('Cancel');
    await preview.press('Close');
    await inspect('discard-dialog');
    await preview.press('Discard');
    await preview.press('Year', 'tab');
    await preview.press('Previous year');
    await inspect('year');
    await preview.press(/October 2026/);
    await inspect('locked-month');
    await preview.open('onboarded');
    await preview.press('Calendar', 'tab');
    await inspect('empty');
    await preview.press('I started earlier');
    await inspect('started-earlier');
  },
};
