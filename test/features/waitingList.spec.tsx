import { screen } from '@testing-library/react-native';

import type { WaitItem } from '../../src/models/waitItem';
import { buildWaitItem } from '../builders';
import { advanceTime, renderApp } from '../renderApp';
import { fillField, pressButton, pressTab } from '../userActions';

const READY_ITEM = buildWaitItem('Lamp', '2027-01-20T10:00Z', { price: 40 });

async function openWaitingList(waitItems: WaitItem[]) {
  const app = await renderApp({ today: '2027-01-21', time: '20:00', data: { waitItems } });
  await pressButton(/^Waiting/);
  return app;
}

function buildWaitItems(itemCount: number, createdAt: string) {
  return Array.from({ length: itemCount }, (_, index) => buildWaitItem(`Item ${index}`, createdAt));
}

it('adds an item with a price of 14,99', async () => {
  await openWaitingList([]);

  await pressButton('Add an item');
  await fillField('Name', 'Kettle');
  await fillField('Price', '14,99');
  await pressButton('Wait 24 hours');

  expect(screen.getByText('$14.99')).toBeVisible();
});

it('schedules a notification for the due time', async () => {
  const { services } = await openWaitingList([buildWaitItem('Lamp', '2027-01-21T10:00Z')]);

  expect(services.notifications.listPending()).toContainEqual(
    expect.objectContaining({ id: 'wait-item-Lamp', fireAt: Date.parse('2027-01-22T10:00Z') }),
  );
});

it('offers the decisions when an item becomes ready while the list is open', async () => {
  await openWaitingList([buildWaitItem('Lamp', '2027-01-20T20:00:20Z')]);
  expect(screen.queryByRole('button', { name: 'Let go' })).toBeNull();

  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: 'Let go' })).toBeVisible();
});

it('retains the due time when an item is edited', async () => {
  const { store } = await openWaitingList([READY_ITEM]);

  await pressButton(/Lamp/);
  await fillField('Name', 'Floor lamp');
  await pressButton('Save');

  expect(store.getState().waitItems).toEqual([{ ...READY_ITEM, name: 'Floor lamp' }]);
});

it('deletes an item after a confirmation', async () => {
  await openWaitingList([READY_ITEM]);

  await pressButton(/Lamp/);
  await pressButton('Delete this item');
  await pressButton('Delete');

  expect(screen.getByText('Nothing is waiting')).toBeVisible();
});

it('adds a let-go price to the total of past decisions', async () => {
  await openWaitingList([READY_ITEM]);

  await pressButton('Let go');

  expect(screen.getByLabelText('Past decisions, 1 let go · $40')).toBeVisible();
});

it('restarts the 24 hours on Wait again', async () => {
  await openWaitingList([READY_ITEM]);

  await pressButton('Wait again');
  await advanceTime(1_000);

  expect(screen.getByText('23 h 59 min left')).toBeVisible();
});

it.each(['Let go', 'Wait again'])('reverts %s on Undo', async (decision) => {
  const { store } = await openWaitingList([READY_ITEM]);
  await pressButton(decision);

  await pressButton('Undo');

  expect(store.getState().waitItems).toEqual([READY_ITEM]);
});

it.each([
  ['Record as spent', [{ date: '2027-01-21', state: 'spent', amount: 40 }]],
  ['Leave today as it is', []],
])('applies "%s" after Still want it', async (choice, expectedRecords) => {
  const { readStoredRecords } = await openWaitingList([READY_ITEM]);
  await pressButton('Still want it');

  await pressButton(choice);

  expect(await readStoredRecords()).toMatchObject(expectedRecords);
});

it('reverts the item and the day when Still want it is undone', async () => {
  const { store, readStoredRecords } = await openWaitingList([READY_ITEM]);
  await pressButton('Still want it');
  await pressButton('Record as spent');

  await pressButton('Undo');

  expect(store.getState().waitItems).toEqual([READY_ITEM]);
  expect(await readStoredRecords()).toEqual([]);
});

it('opens an https link on a tap', async () => {
  const { services } = await openWaitingList([
    { ...READY_ITEM, note: 'See https://shop.example/lamp.' },
  ]);
  const openUrl = jest.spyOn(services.system, 'openUrl');

  await pressButton('Open link');

  expect(openUrl).toHaveBeenCalledWith('https://shop.example/lamp');
});

it('offers no link for another scheme', async () => {
  await openWaitingList([{ ...READY_ITEM, note: 'tel:5550100' }]);

  expect(screen.queryByRole('button', { name: 'Open link' })).toBeNull();
});

it('lets a lapsed user decide all five items', async () => {
  const { user } = await openWaitingList(buildWaitItems(5, '2027-01-19T10:00Z'));

  for (let decisionCount = 0; decisionCount < 5; decisionCount += 1) {
    const [button] = screen.getAllByRole('button', { name: 'Let go' });
    if (button) await user.press(button);
  }

  expect(screen.getByLabelText('Past decisions, 5 let go')).toBeVisible();
});

describe('with 500 items', () => {
  it('mounts only the rows near the viewport', async () => {
    await openWaitingList(buildWaitItems(500, '2027-01-21T10:00Z'));

    expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(30);
  });

  it('keeps the timer and 50 reminders within 64 pending notifications', async () => {
    const { services } = await openWaitingList(buildWaitItems(500, '2027-01-21T10:00Z'));

    await pressTab('Timer');
    await pressButton('Start');

    const ids = await services.notifications.getScheduledIds();
    expect(ids).toHaveLength(64);
    expect(ids).toContain('urge-timer');
    expect(ids.filter((id) => id.startsWith('reminder-'))).toHaveLength(50);
  });
});
