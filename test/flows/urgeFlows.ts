import type { ScreenFlow } from './screenFlow';

export const urgeFlows: Record<string, ScreenFlow> = {
  async timer(preview, inspect) {
    await preview.open('free');
    await preview.press(/^Timer/);
    await inspect('idle');
    await preview.press('Add my reason');
    await preview.fill('Reason', 'Lisbon in May');
    await inspect('reason');
    await preview.press('Save');
    await preview.press('Start');
    await preview.page.clock.fastForward('02:54');
    await inspect('running');
    await preview.press('Pause');
    await preview.setControl('Exact alarms', 'blocked');
    await inspect('paused-inexact');
    await preview.press('Resume');
    await preview.setControl('Clock offset', '+10 min');
    await inspect('done');
  },

  async checklist(preview, inspect) {
    await preview.open('free');
    await preview.press(/^Checklist/);
    for (const [index, checkbox] of (await preview.page.getByRole('checkbox').all()).entries()) {
      if (index === 2) await inspect('run');
      await checkbox.click();
    }
    await inspect('summary');
    await preview.press('Edit questions');
    await inspect('edit');
    await preview.press('Add a question');
    await preview.press('Save');
    await inspect('question-error');
  },

  async waiting(preview, inspect) {
    await preview.open('free');
    await preview.press(/^Waiting/);
    await inspect('list');
    await preview.press('Still want it');
    await inspect('spent-dialog');
    await preview.press('Leave today as it is');
    await preview.press(/^Past decisions/);
    await inspect('history');
    await preview.open('onboarded');
    await preview.press(/^Waiting/);
    await inspect('empty');
    await preview.press('Add an item');
    await preview.fill('Name', 'Hand-forged carbon steel chef’s knife with a walnut handle');
    await preview.fill('Price', '123456789,99');
    await inspect('form');
    await preview.press('Wait 24 hours');
    await preview.setControl('Clock offset', '+1 day');
    await inspect('long-text');
    for (const name of ['Let go', /^Past decisions/, /^Hand-forged/, 'Delete this item', 'Delete'])
      await preview.press(name);
    await inspect('history-empty');
  },
};
