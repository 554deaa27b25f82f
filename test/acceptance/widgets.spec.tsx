import { screen } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakeClock';
import { createWidgetTaskCallbacks } from '../../src/store/widgets/widgetThunks';
import { buildKeptRecords, buildRecord } from '../builders';
import { emitEvent, renderApp } from '../renderApp';
import { pressButton } from '../userActions';
import { WIDGET_PLATFORMS } from '../widgets/widgetDevice';

describe.each(WIDGET_PLATFORMS)('%s widget', (_platform, createHost) => {
  async function renderAppWithWidget() {
    const host = createHost(createFakeClock('UTC'));
    const app = await renderApp({
      records: buildKeptRecords('2027-01-09', '2027-01-20'),
      overrides: { widgets: host.bridge },
    });
    host.registerTask(createWidgetTaskCallbacks(app.store.dispatch));
    return { ...app, host };
  }

  it('acceptance 10: shows kept and the new streak on the widget and in the app after No', async () => {
    const { host, services } = await renderAppWithWidget();

    await emitEvent(() => host.getView().press('No'));
    expect(host.getView().texts).toEqual(expect.arrayContaining(['13', 'Today is kept']));

    await emitEvent(services.system.emitForeground);
    expect(screen.getByLabelText('13 day run')).toBeVisible();
    expect(screen.getByText('Today is kept')).toBeVisible();
  });

  it('shows an answer given in the app', async () => {
    const { host } = await renderAppWithWidget();

    await pressButton('Yes');

    expect(host.getView().texts).toEqual(expect.arrayContaining(['0', 'Today is spent']));
  });

  it('changes an answered day only after the confirmation that a second tap opens', async () => {
    const { host, services } = await renderAppWithWidget();
    await emitEvent(() => host.getView().press('No'));

    await emitEvent(() => services.system.emitUrl(String(host.getView().url)));
    expect(screen.getByText('Recorded as kept')).toBeVisible();
    expect(host.getView().texts).toContain('Today is kept');

    await pressButton('Change to spent');
    expect(host.getView().texts).toContain('Today is spent');
  });
});

describe('a pending answer that conflicts with a record', () => {
  const record = buildRecord('2027-01-21', 'essentials', {
    amount: 40,
    savedAmount: 15,
    note: 'Bus pass',
  });

  function renderAppWithConflict() {
    return renderApp({
      records: [record],
      beforeLaunch: ({ widgets }) =>
        widgets.addPendingAnswer({ id: 'answer-1', date: '2027-01-21', state: 'spent' }),
    });
  }

  it('retains the note and the amounts when it is confirmed', async () => {
    const { readStoredRecords } = await renderAppWithConflict();

    await pressButton('Change to spent');

    expect(await readStoredRecords()).toMatchObject([
      { state: 'spent', amount: 40, savedAmount: 15, note: 'Bus pass' },
    ]);
  });

  it('changes nothing and does not ask again when it is declined', async () => {
    const { readStoredRecords, restartApp } = await renderAppWithConflict();

    await pressButton('Leave it as essentials only');
    await restartApp();

    expect(await readStoredRecords()).toEqual([record]);
    expect(screen.queryByText('Change your answer?')).toBeNull();
  });
});
