import type { Preview } from '../preview';
import type { ScreenFlow } from './screenFlow';

async function scrollToHeading(preview: Preview, name: string) {
  await preview.findByRole('heading', name).evaluate((heading) => heading.scrollIntoView());
}

export const proFlows: Record<string, ScreenFlow> = {
  async paywall(preview, inspect) {
    await preview.open('free');
    await preview.press('Settings');
    await preview.press('Get Unspent Pro');
    await inspect('offers');
    await preview.press('Restore');
    await inspect('nothing-to-restore');
    await preview.setControl('Purchase response', 'pending');
    await preview.press('Start 7-day free trial');
    await inspect('pending');
    await preview.setControl('Billing failure mode', 'refuse');
    await preview.press('Start 7-day free trial');
    await inspect('refused');
    await preview.press('Close');
    await preview.setControl('Billing failure mode', 'offline');
    await preview.press('Get Unspent Pro');
    await inspect('unreachable');
    await preview.setControl('Billing failure mode', 'slow');
    await preview.press('Retry');
    await inspect('loading');
    await preview.page.clock.fastForward(15_000);
    await inspect('timed-out');
    await preview.setControl('Billing failure mode', 'none');
    await preview.setControl('Billing state', 'trial');
    await inspect('already-pro');
    await preview.open('lapsed');
    await preview.press(/^Waiting/);
    await preview.press('Add an item');
    await inspect('limit-without-trial');
    await preview.setControl('Billing failure mode', 'slow');
    await preview.press('Subscribe');
    await inspect('purchasing');
  },

  async insights(preview, inspect) {
    await preview.open('pro');
    await preview.press('Progress', 'tab');
    await inspect('top');
    await scrollToHeading(preview, 'Streak history');
    await inspect('streaks');
    await preview.press('By amount', 'radio');
    await scrollToHeading(preview, 'Category split');
    await inspect('categories');
    await preview.open('ten-years');
    await preview.press('Progress', 'tab');
    await inspect('ten-years');
    await preview.press('12 months', 'radio');
    await inspect('twelve-months');
  },

  async 'insights-start'(preview, inspect) {
    await preview.open('onboarded');
    await preview.press('Progress', 'tab');
    await inspect('locked');
    await preview.setControl('Billing state', 'trial');
    await inspect('no-data');
    await preview.press('Today', 'tab');
    for (const answer of ['No', 'Yes', 'No']) {
      await preview.press(answer);
      await preview.setControl('Clock offset', '+1 day');
    }
    await preview.press('Progress', 'tab');
    await inspect('three-days');
  },

  async challenges(preview, inspect) {
    await preview.open('pro');
    await preview.press('Progress', 'tab');
    await preview.press('Challenges', 'tab');
    await inspect('list');
    await preview.press(/^Sale week/);
    await inspect('finished');
    await preview.press('Back');
    await preview.press('Add a challenge');
    await preview.press('A year', 'radio');
    await preview.fill('Target no-spend days', '300');
    await inspect('form');
    await preview.press('Save');
    await preview.press(/^No-buy year/);
    await inspect('year');
    await preview.press('Abandon challenge');
    await inspect('abandon-dialog');
    await preview.open('free');
    await preview.press('Progress', 'tab');
    await preview.press('Challenges', 'tab');
    await inspect('locked');
  },
};
