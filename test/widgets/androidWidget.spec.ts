import { selectFirstWidgetConflict } from '../../src/store/widgets/widgetInboxSlice';
import { buildRecord } from '../builders';
import { createAndroidWidgetHost } from './androidWidgetHost';
import { createWidgetDevice, flushPromises, setTime } from './widgetDevice';

const createDevice = () => createWidgetDevice(createAndroidWidgetHost);

it('does not resolve the task before the storage write', async () => {
  const { host, services, restartProcess } = await createDevice();
  restartProcess({ storage: { ...services.storage, setItem: () => new Promise(() => undefined) } });
  const handleResolved = jest.fn();

  void host.getView().press('No').then(handleResolved);
  await flushPromises();

  expect(handleResolved).not.toHaveBeenCalled();
});

it('stores the record without the app being opened', async () => {
  const { host, readStoredRecords } = await createDevice();

  await host.getView().press('Yes');

  expect(await readStoredRecords()).toMatchObject([
    { date: '2027-01-21', state: 'spent', source: 'widget' },
  ]);
});

it('cancels the reminder of the answered date', async () => {
  const { host, services } = await createDevice();
  expect(services.notifications.listPending()[0]?.id).toBe('reminder-2027-01-21');

  await host.getView().press('No');

  expect(services.notifications.listPending()[0]?.id).toBe('reminder-2027-01-22');
});

it('asks again when the write fails', async () => {
  const { host, services } = await createDevice();
  services.storage.shouldFailWrite = () => true;

  await host.getView('small').press('No');

  expect(host.getView('small').texts).toContain('Buy anything unnecessary today?');
});

it('redraws the other widgets after a click', async () => {
  const { host } = await createDevice();

  await host.getView('small').press('No');

  expect(host.getView('medium').texts).toContain('Today is kept');
});

it('stores a differing second click as a conflict for the next launch', async () => {
  const { host, launchApp } = await createDevice();
  const view = host.getView();

  await Promise.all([view.press('No'), view.press('Yes')]);

  const conflict = selectFirstWidgetConflict((await launchApp()).getState());
  expect(conflict).toMatchObject({ date: '2027-01-21', state: 'spent' });
});

it('stores one conflict for repeated clicks on the same date', async () => {
  const { host, launchApp } = await createDevice();
  const view = host.getView();

  await Promise.all([view.press('No'), view.press('Yes'), view.press('Yes')]);

  expect((await launchApp()).getState().widgetInbox.conflictingAnswers).toHaveLength(1);
});

it.each(['small', 'medium'] as const)(
  'shows the date that a click saves on the %s widget',
  async (size) => {
    const { host } = await createDevice();

    setTime('2027-01-22T00:20');

    expect((await host.reload(size)).texts).toContain('21 Jan');
  },
);

it('draws no amount or note', async () => {
  const records = [buildRecord('2027-01-21', 'spent', { amount: 987.65, note: 'Headphones' })];
  const { host } = await createWidgetDevice(createAndroidWidgetHost, { records });

  expect(host.getView().serializedTree).not.toMatch(/987\.65|Headphones/);
});

it('rejects click data with an invalid date', async () => {
  const { host, readStoredRecords } = await createDevice();

  const task = host.runTask('small', {
    widgetAction: 'WIDGET_CLICK',
    clickAction: 'ANSWER',
    clickActionData: '{"date":"2027-02-30","state":"kept"}',
  });

  await expect(task).rejects.toThrow('date');
  expect(await readStoredRecords()).toEqual([]);
});

it('retains the drawn widget while storage is unreadable', async () => {
  const { host, services } = await createDevice();
  services.storage.shouldFailRead = () => true;

  await expect(host.reload()).rejects.toThrow('storage status is unreadable');

  expect(host.getView().texts).toContain('Did you buy anything unnecessary today?');
});

it('requests the pin prompt for the widget of the given size', async () => {
  const host = createAndroidWidgetHost();

  await host.bridge.requestPin?.('medium');

  expect(host.requestPinWidget).toHaveBeenCalledWith('UnspentMedium');
});
