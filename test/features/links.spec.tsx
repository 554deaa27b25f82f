import { screen } from '@testing-library/react-native';

import { buildRecord } from '../builders';
import { emitEvent, renderApp } from '../renderApp';

it('opens the Paywall for a link to a locked day', async () => {
  const { services } = await renderApp({ records: [buildRecord('2026-01-05', 'kept')] });

  await emitEvent(() => services.system.emitUrl('unspent://day/2026-01-05'));

  expect(screen.getByText('Days before the last 90 are locked.')).toBeVisible();
});

it('still asks about a conflicting widget answer when a link opens the app', async () => {
  const { services } = await renderApp({
    records: [buildRecord('2027-01-20', 'kept')],
    beforeLaunch: ({ widgets }) =>
      widgets.addPendingAnswer({ id: 'tap', date: '2027-01-20', state: 'spent' }),
  });

  await emitEvent(() => services.system.emitUrl('unspent://today'));

  expect(screen.getByText(/^You tapped Yes on the widget/)).toBeVisible();
});
