import { screen } from '@testing-library/react-native';

import { buildKeptRecords, buildRecord } from '../builders';
import { emitEvent, renderApp } from '../renderApp';
import { fillField, pressButton, pressRadio, pressTab } from '../userActions';

describe('answering', () => {
  it('retains the answer after a restart', async () => {
    const { restartApp } = await renderApp();
    await pressButton('No');

    await restartApp();

    expect(screen.getByText('Today is kept')).toBeVisible();
  });

  it('writes only the key of the current year', async () => {
    const { services } = await renderApp({ records: buildKeptRecords('2024-06-01', '2027-01-20') });
    services.storage.writtenKeys.length = 0;

    await pressButton('No');

    expect(services.storage.writtenKeys).toEqual(['unspent:g1:days:2027']);
  });

  it('deletes the record on Undo', async () => {
    const { readStoredRecords } = await renderApp();
    await pressButton('Yes');

    await pressButton('Undo');

    expect(await readStoredRecords()).toEqual([]);
  });

  it('shows the no-spend count of the month after a spent day', async () => {
    await renderApp({
      records: buildKeptRecords('2027-01-03', '2027-01-20'),
      settings: { onboardingDate: '2026-12-01' },
    });

    await pressButton('Yes');

    expect(screen.getByText('No-spend: 18 of 21 days this month')).toBeVisible();
  });

  it('counts the month from the first day for a new user', async () => {
    await renderApp({ records: buildKeptRecords('2027-01-19', '2027-01-20') });

    await pressButton('Yes');

    expect(screen.getByText('No-spend: 2 of 3 days this month')).toBeVisible();
  });

  it('restores the streak when a spent today is frozen', async () => {
    await renderApp({ records: buildKeptRecords('2027-01-16', '2027-01-20') });
    await pressButton('Yes');

    await pressButton('Use freeze');

    expect(screen.getByLabelText('6 day run')).toBeVisible();
  });

  it('announces a milestone on the day that it is reached', async () => {
    await renderApp({ records: buildKeptRecords('2027-01-15', '2027-01-20') });

    await pressButton('No');

    expect(screen.getByText('That makes a week.')).toBeVisible();
  });

  it('announces a new best when the previous one is exceeded', async () => {
    await renderApp({
      records: [buildRecord('2027-01-10', 'kept'), buildRecord('2027-01-20', 'kept')],
    });

    await pressButton('No');

    expect(screen.getByText('That’s a new best.')).toBeVisible();
  });

  it('opens the Day Editor on a long press', async () => {
    const { user } = await renderApp();

    await user.longPress(screen.getByLabelText('0 day run'));

    expect(screen.getByLabelText('Note')).toBeVisible();
  });
});

describe('backfill', () => {
  it('repairs the streak with one tap when yesterday is unanswered', async () => {
    await renderApp({ records: buildKeptRecords('2027-01-10', '2027-01-19') });

    await pressRadio('Kept');

    expect(screen.getByLabelText('11 day run')).toBeVisible();
  });

  it('names the streak that answering the gap would continue', async () => {
    await renderApp({ records: buildKeptRecords('2027-01-10', '2027-01-19') });

    expect(screen.getByText('Catch up to continue your run of 10')).toBeVisible();
  });

  it('does not ask about the day before onboarding', async () => {
    await renderApp({ settings: { onboardingDate: '2027-01-21' } });

    expect(screen.queryByText(/yesterday/)).toBeNull();
  });

  it('still offers the rest of a gap after yesterday is answered', async () => {
    await renderApp({ records: buildKeptRecords('2027-01-10', '2027-01-17') });

    await pressRadio('Kept');

    expect(screen.getByText('2 days have no answer yet.')).toBeVisible();
  });

  it('asks before it marks more than 31 days', async () => {
    await renderApp({ records: [buildRecord('2026-12-01', 'kept')] });
    await pressButton('Catch up');

    await pressButton('Mark all kept');

    expect(screen.getByText('Mark 50 days kept?')).toBeVisible();
  });

  it('marks every day of a longer gap as kept', async () => {
    await renderApp({ records: buildKeptRecords('2027-01-10', '2027-01-15') });
    await pressButton('Catch up');

    await pressButton('Mark all kept');

    expect(screen.getByLabelText('11 day run')).toBeVisible();
  });

  it('does not overwrite an answered day when marking all as kept', async () => {
    const { readStoredRecords } = await renderApp({
      records: [buildRecord('2027-01-19', 'spent')],
    });
    await pressTab('Calendar');
    await pressButton('I started earlier');
    await fillField('First day', '2027-01-18');

    await pressButton('Mark all kept');

    expect((await readStoredRecords()).map(({ state }) => state)).toEqual([
      'kept',
      'spent',
      'kept',
    ]);
  });
});

describe('suggestions', () => {
  it('reports that Pro has lapsed', async () => {
    const { services } = await renderApp({
      billingState: 'trial',
      records: [buildRecord('2027-01-21', 'kept')],
    });

    await emitEvent(() => services.billing.setState('none'));

    expect(screen.getByText('Pro has ended')).toBeVisible();
  });

  it('shows the widget hint only after the first answer', async () => {
    await renderApp({ settings: { isWidgetHintDismissed: false } });
    expect(screen.queryByText('Answer from your Home Screen')).toBeNull();

    await pressButton('No');

    expect(screen.getByText('Answer from your Home Screen')).toBeVisible();
  });

  it('offers a backup on the 30th newly answered day', async () => {
    await renderApp({
      records: buildKeptRecords('2026-12-23', '2027-01-20'),
      settings: { backupPromptRecordCount: 0 },
    });
    expect(screen.queryByText('Time for a backup')).toBeNull();

    await pressButton('No');

    expect(screen.getByText('Time for a backup')).toBeVisible();
  });

  it('keeps a dismissed backup prompt hidden after a restart', async () => {
    const { restartApp } = await renderApp({
      records: buildKeptRecords('2026-12-01', '2027-01-21'),
      settings: { backupPromptRecordCount: 0 },
    });

    await pressButton('Not now');
    await restartApp();

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
