import fc from 'fast-check';

import { ANSWERED_STATES } from '../../src/models/dayRecord';
import { calculateMilestoneProgress } from '../../src/models/milestone';
import { getQuestionDate } from '../../src/models/questionDate';
import { compareByDate } from '../../src/models/recordsByYear';
import { calculateStreaks } from '../../src/models/streak';
import { shiftDate } from '../../src/utils/dateKey';
import { MINUTE_MS } from '../../src/utils/duration';
import { toLocalDateTime } from '../../src/utils/zonedTime';
import { buildKeptRecords, buildRecord } from '../builders';
import { createIosWidgetHost } from './iosWidgetHost';
import { createWidgetDevice, flushPromises, WIDGET_PLATFORMS } from './widgetDevice';

const SEED = 20270121;
const ONBOARDING_DATE = '2027-01-21';
const TIME_ZONES = ['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

/** Up to 30 consecutive dates that end two days after ONBOARDING_DATE, some without a record. */
const historyArbitrary = fc
  .array(fc.option(fc.constantFrom(...ANSWERED_STATES), { freq: 4 }), {
    maxLength: 30,
    size: 'max',
  })
  .map((states) =>
    states.flatMap((state, index) =>
      state ? buildRecord(shiftDate(ONBOARDING_DATE, 2 - index), state) : [],
    ),
  );

const stepArbitrary = fc.record({
  elapsedMinutes: fc.noBias(fc.nat(30 * 60)),
  timeZone: fc.option(fc.constantFrom(...TIME_ZONES), { freq: 2 }),
  action: fc.constantFrom('No', 'No', 'No', 'No', 'Yes', 'launchApp', 'none'),
});

describe.each(WIDGET_PLATFORMS)('%s widget', (_platform, createHost) => {
  it('matches calculateStreaks for any sequence of presses, launches and time zones', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });
    const property = fc.asyncProperty(historyArbitrary, stepsArbitrary, async (history, steps) => {
      const { host, services, launchApp, readStoredRecords } = await createWidgetDevice(
        createHost,
        {
          records: history,
          settings: { onboardingDate: ONBOARDING_DATE, isReminderEnabled: false },
        },
      );
      const { clock } = services;
      const expectedRecords = history.map(({ date, state }) => ({ date, state }));
      const isAnswered = (date: string) => expectedRecords.some((record) => record.date === date);

      for (const { elapsedMinutes, timeZone, action } of steps) {
        clock.setOffsetMs(clock.getOffsetMs() + elapsedMinutes * MINUTE_MS);
        if (timeZone) clock.setTimeZone(timeZone);
        const now = toLocalDateTime(clock.getNow(), clock.getTimeZone());
        const date = getQuestionDate(now, ONBOARDING_DATE, isAnswered);

        if (action === 'launchApp') await launchApp();
        const view = await host.reload();
        expect(view.texts.includes('No')).toBe(!isAnswered(date));
        if ((action === 'No' || action === 'Yes') && !isAnswered(date)) {
          await view.press(action);
          await flushPromises();
          expectedRecords.push({ date, state: action === 'No' ? 'kept' : 'spent' });
        }

        const { currentStreak, bestStreak } = calculateStreaks(expectedRecords, now.date);
        const { texts } = host.getView();
        expect(texts[0]).toBe(String(currentStreak));
        if (!texts.includes('No')) expect(texts).toContain(`Best ${bestStreak}`);
      }

      await launchApp();
      expect(await readStoredRecords()).toMatchObject(expectedRecords.sort(compareByDate));
    });

    await fc.assert(property, { seed: SEED, numRuns: 60 });
  });
});

it.each([1, 3, 4, 14, 180, 181, 365, 366, 1234])(
  'fills the iOS dial to calculateMilestoneProgress for a streak of %i',
  async (dayCount) => {
    const { host } = await createWidgetDevice(createIosWidgetHost, {
      records: buildKeptRecords(shiftDate('2027-01-21', -dayCount), '2027-01-20'),
    });

    const [trackLength = 0, arcLength = 0] = host
      .render('accessoryCircular')
      .nodes.flatMap(({ props }) => props.modifiers ?? [])
      .flatMap(({ style }) => style?.dash?.[0] ?? []);

    expect(arcLength / trackLength).toBeCloseTo(calculateMilestoneProgress(dayCount), 6);
  },
);
