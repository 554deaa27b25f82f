import { readFileSync } from 'node:fs';

import { deleteDayRecord } from '../../src/store/days/dayThunks';
import { buildKeptRecords, buildRecord } from '../builders';
import { createIosWidgetHost } from './iosWidgetHost';
import { createWidgetDevice, flushPromises, setTime } from './widgetDevice';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryInline'] as const;
const STREAK_OF_12 = buildKeptRecords('2027-01-09', '2027-01-20');

const createDevice = (records = STREAK_OF_12) =>
  createWidgetDevice(createIosWidgetHost, { records });
const createPendingPromise = () => new Promise<void>(() => undefined);

describe('pending answers', () => {
  it('saves an answer when the app was killed between reading and writing it', async () => {
    const { services, answerAt, launchApp, readStoredRecords } = await createDevice([]);
    await answerAt('2027-01-21T21:00', 'No');

    await launchApp({ storage: { ...services.storage, setItem: createPendingPromise } });
    expect(await readStoredRecords()).toEqual([]);
    await launchApp();

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-21', state: 'kept' }]);
  });

  it('removes an answer from the entry once it is stored', async () => {
    const { host, answerAt, launchApp } = await createDevice();
    await answerAt('2027-01-21T21:00', 'No');

    await launchApp();

    expect(host.getProps().pendingAnswers).toEqual([]);
  });

  it.each(['shouldFailWrite', 'shouldFailRead'] as const)(
    'retains an answer in the entry while storage.%s is true',
    async (failureSwitch) => {
      const { host, services, answerAt, launchApp } = await createDevice();
      await answerAt('2027-01-21T21:00', 'No');

      services.storage[failureSwitch] = () => true;
      await launchApp();

      expect(host.getProps()).toMatchObject({
        pendingAnswers: [{ date: '2027-01-21' }],
        snapshot: { run: 13 },
      });
    },
  );

  it('does not import an answer again that the entry still holds after its day was deleted', async () => {
    const { host, answerAt, launchApp, readStoredRecords } = await createDevice([]);
    await answerAt('2027-01-21T21:00', 'No');
    const store = await launchApp({ widgets: { ...host.bridge, publish: createPendingPromise } });

    store.dispatch(deleteDayRecord('2027-01-21'));
    await flushPromises();
    expect(host.getProps().pendingAnswers).toHaveLength(1);
    await launchApp();

    expect(await readStoredRecords()).toEqual([]);
  });

  it('retains and shows an answer that a publish has not seen', async () => {
    const { host } = await createDevice();
    const { snapshot } = host.getProps();
    await host.getView().press('No');

    await host.bridge.publish(snapshot, []);

    expect(host.getProps().pendingAnswers).toHaveLength(1);
    expect(host.getView().texts).toEqual(expect.arrayContaining(['13', 'Today is kept']));
  });

  it('names the reminder of the answered date for removal', async () => {
    const { host, answerAt } = await createDevice();

    await answerAt('2027-01-22T00:20', 'No');

    expect(host.getProps().obsoleteNotificationId).toBe('reminder-2027-01-21');
  });
});

describe('timeline entries', () => {
  it('draws a future entry for the date of the entry', async () => {
    const { host } = await createDevice(buildKeptRecords('2027-01-09', '2027-01-21'));

    const view = host.render('accessoryInline', { timestamp: Date.parse('2027-01-22T00:00Z') });

    expect(view.texts).toEqual(['13 day run · Unanswered']);
  });

  it('draws a past entry for the present date', async () => {
    const { host } = await createDevice(buildKeptRecords('2027-01-09', '2027-01-21'));
    setTime('2027-01-25T09:00');

    const view = host.render('accessoryInline', { timestamp: Date.parse('2027-01-21T20:00Z') });

    expect(view.texts).toEqual(['0 day run · Unanswered']);
  });
});

describe('Lock Screen', () => {
  it.each([
    ['kept', '13 day run · Kept'],
    ['essentials', '13 day run · Essentials'],
    ['frozen', '13 day run · Frozen'],
    ['spent', '0 day run · Spent'],
  ] as const)('shows the streak and the %s state inline', async (state, expectedText) => {
    const { host } = await createDevice([...STREAK_OF_12, buildRecord('2027-01-21', state)]);

    expect(host.render('accessoryInline').texts).toEqual([expectedText]);
  });

  it('shows a Home Screen answer in the circular family', async () => {
    const { host, answerAt } = await createDevice();

    await answerAt('2027-01-21T21:00', 'No');

    const view = host.render('accessoryCircular');
    expect(view.texts).toEqual(['13']);
    expect(view.nodes.flatMap(({ props }) => props.systemName ?? [])).toEqual(['checkmark']);
    expect(view.accessibilityLabels).toEqual(['13 day run, Kept']);
  });
});

describe('native rendering', () => {
  const readSources = (...paths: string[]) =>
    paths.map((path) => readFileSync(`node_modules/${path}.swift`, 'utf8')).join();

  it.each(FAMILIES)(
    'uses only views and modifiers that the extension registers in %s',
    async (family) => {
      const viewSource = readSources('expo-widgets/ios/Widgets/DynamicView');
      const modifierSource = readSources(
        'expo-widgets/ios/Widgets/WidgetModifiers',
        '@expo/ui/ios/Modifiers/ViewModifierRegistry',
      );
      const { host } = await createDevice();

      const questionNodes = host.render(family).nodes;
      await host.getView().press('No');
      const nodes = [...questionNodes, ...host.render(family).nodes];

      const modifiers = nodes.flatMap(({ props }) => props.modifiers ?? []);
      expect(nodes.filter(({ type }) => !viewSource.includes(`case "${type}"`))).toEqual([]);
      expect(
        modifiers.filter(({ $type }) => !modifierSource.includes(`register("${$type}")`)),
      ).toEqual([]);
    },
  );

  it('draws a container background for the placeholder, which has no props', () => {
    const host = createIosWidgetHost({ getNow: Date.now, getTimeZone: () => 'UTC' });

    expect(host.render('systemSmall').serializedTree).toContain('containerBackground');
  });

  it('uses the dark card colour in the dark colour scheme', async () => {
    const { host } = await createDevice();

    expect(host.render('systemSmall', { colorScheme: 'dark' }).serializedTree).toContain('#242424');
  });

  it('uses no opaque button fill on a tinted Home Screen', async () => {
    const { host } = await createDevice();

    const view = host.render('systemSmall', { widgetRenderingMode: 'accented' });

    expect(view.serializedTree).not.toMatch(/#2B6CE8|#E9EBEF/);
  });
});
