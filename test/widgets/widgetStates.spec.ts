import type { WidgetSnapshot } from '../../src/models/widgetSnapshot';
import { buildKeptRecords, buildRecord } from '../builders';
import { buildSnapshot } from './buildSnapshot';
import { WIDGET_PLATFORMS } from './widgetDevice';

const TODAY = '2027-01-21';
const CLOCK = { getNow: () => Date.parse(`${TODAY}T20:00Z`), getTimeZone: () => 'UTC' };

describe.each(WIDGET_PLATFORMS)('%s', (_platform, createHost) => {
  describe.each(['small', 'medium'] as const)('%s widget', (size) => {
    async function drawWidget(snapshot: WidgetSnapshot | undefined) {
      const host = createHost(CLOCK);
      await host.bridge.publish(snapshot, []);
      return host.getView(size);
    }

    it('links to the app and offers no answers before onboarding', async () => {
      const view = await drawWidget(undefined);

      expect(view.texts).toEqual(['Unspent', 'Open the app to start your run.', 'Get started']);
      expect(view.url).toBe('unspent://today');
    });

    it('labels both answers for screen readers', async () => {
      const view = await drawWidget(buildSnapshot([], TODAY));

      expect(view.accessibilityLabels.slice(-2)).toEqual([
        'No, I bought nothing unnecessary',
        'Yes, I bought something unnecessary',
      ]);
    });

    it.each(['kept', 'essentials', 'frozen', 'spent'] as const)(
      'names the %s state in its text and its accessibility label',
      async (state) => {
        const view = await drawWidget(buildSnapshot([buildRecord(TODAY, state)], TODAY));

        expect(view.texts.join().toLowerCase()).toContain(state);
        expect(view.accessibilityLabels.join().toLowerCase()).toContain(state);
      },
    );

    it('replaces the buttons with a link to the confirmation once answered', async () => {
      const view = await drawWidget(buildSnapshot([buildRecord(TODAY, 'kept')], TODAY));

      expect(view.texts).not.toContain('Yes');
      expect(view.url).toBe('unspent://day/2027-01-21');
    });

    it('shows a four-digit streak', async () => {
      const view = await drawWidget(buildSnapshot(buildKeptRecords('2023-09-06', TODAY), TODAY));

      expect(view.texts).toContain('1234');
    });
  });
});
