import { fireEvent, screen } from '@testing-library/react-native';

import { buildKeptRecords, buildWaitItem } from '../builders';
import { renderApp } from '../renderApp';
import { pressButton, pressTab } from '../userActions';

it('acceptance 6: completes the timer and retains the streak after 11 minutes with the app closed', async () => {
  const { services, restartApp } = await renderApp({
    records: buildKeptRecords('2027-01-18', '2027-01-20'),
  });
  await pressButton(/^Timer/);
  await pressButton('Start');

  await restartApp(11 * 60_000);

  expect(services.notifications.listDelivered()).toMatchObject([
    { text: 'The ten minutes are up.' },
  ]);
  expect(screen.getByLabelText('3 day run')).toBeVisible();
  await pressTab('Urges');
  expect(screen.getByText('The ten minutes are up.')).toBeVisible();
});

it('acceptance 7: shows 4 questions in the new order after a move and a deletion', async () => {
  await renderApp();
  await pressButton(/^Checklist/);
  await pressButton('Edit questions');

  for (let moveCount = 0; moveCount < 4; moveCount += 1) {
    fireEvent(screen.getByLabelText('Edit What else could this money do?'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
  }
  await pressButton('Edit Do I own something that does the job?');
  await pressButton('Delete this question');
  await pressButton('Delete');
  await pressButton('Back');

  expect(
    screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel),
  ).toEqual([
    'What else could this money do?',
    'Did I want this before I saw it today?',
    'Will I still be using it in three months?',
    'Where will I keep it?',
  ]);
});

it('acceptance 8: opens the Paywall and creates no item when a free user adds a fourth', async () => {
  const waitItems = ['Lamp', 'Shoes', 'Kettle'].map((name) =>
    buildWaitItem(name, '2027-01-21T10:00Z'),
  );
  await renderApp({ data: { waitItems } });
  await pressButton(/^Waiting/);

  await pressButton('Add an item');

  expect(screen.getByText('The free plan has 3 waiting list slots.')).toBeVisible();
  await pressButton('Close');
  expect(screen.getByText('3 of 3 slots')).toBeVisible();
});
