import fc from 'fast-check';

import type { AppData } from '../src/models/appData';
import {
  type EssentialCategory,
  MAX_CATEGORY_NAME_LENGTH,
  normalizeCategoryName,
} from '../src/models/category';
import { MAX_CHALLENGE_DAY_COUNT, MAX_CHALLENGE_NAME_LENGTH } from '../src/models/challenge';
import { MAX_QUESTION_LENGTH } from '../src/models/checklistQuestion';
import { ANSWERED_STATES, applyDayChange, type DayRecord } from '../src/models/dayRecord';
import { MAX_AMOUNT, MAX_NOTE_LENGTH } from '../src/models/fieldSchemas';
import { assignOrder } from '../src/models/ordering';
import { upsertRecords } from '../src/models/recordsByYear';
import { DIAL_FINISHES, MAX_URGE_REASON_LENGTH } from '../src/models/settings';
import { MAX_WAIT_ITEM_NAME_LENGTH } from '../src/models/waitItem';
import { EMPTY_WIDGET_INBOX } from '../src/models/widgetInbox';
import { shiftDate } from '../src/utils/dateKey';

/** Fragments with a special meaning in CSV, JSON, a spreadsheet or the category list. */
const SPECIAL_FRAGMENTS = [
  ...['=', '+', '-', '@', "'", "'=", '=SUM(A1:A2)'],
  ...[',', ';', '; ', '"', '""', ', "', '\\', '\\;', '\t', ' '],
  ...['\n', '\r\n', '\r', '\0', '\uFEFF', '\uFFFD'],
  ...['☕', '👩‍👩‍👧', 'é', '家賃', 'Rent', 'date,state'],
];

/** Creates objects with Object.prototype, as JSON.parse and the reducers do. */
function createObjectArbitrary<TObject>(model: {
  [TKey in keyof TObject]: fc.Arbitrary<TObject[TKey]>;
}): fc.Arbitrary<TObject> {
  return fc.record<TObject>(model).map((object) => ({ ...object }) as TObject);
}

function createOptionalArbitrary<TValue>(
  arbitrary: fc.Arbitrary<TValue>,
): fc.Arbitrary<TValue | undefined> {
  return fc.option(arbitrary, { nil: undefined, freq: 3 });
}

/** Trimmed, non-empty text of at most `maxLength` code units, as the forms store it. */
function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  const unit = fc.oneof(
    { arbitrary: fc.constantFrom(...SPECIAL_FRAGMENTS), weight: 3 },
    fc.string({ maxLength: 4 }),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  return fc
    .string({ unit, minLength: 1 })
    .map((text) => text.trim())
    .filter((text) => text !== '' && text.length <= maxLength);
}

const idArbitrary = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const timestampArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
const optionalNoteArbitrary = createOptionalArbitrary(createTextArbitrary(MAX_NOTE_LENGTH));

const dateKeyArbitrary = fc.nat(3652).map((dayCount) => shiftDate('2020-01-01', dayCount));

/** Amounts with up to three decimals. Those below 1000 can resemble grouped thousands. */
const amountArbitrary = fc
  .oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_AMOUNT * 1000 }))
  .map((thousandths) => thousandths / 1000);
const optionalAmountArbitrary = createOptionalArbitrary(amountArbitrary);

const categoriesArbitrary = fc
  .uniqueArray(
    createObjectArbitrary({
      id: idArbitrary,
      name: createTextArbitrary(MAX_CATEGORY_NAME_LENGTH),
      order: fc.constant(0),
      archived: fc.boolean(),
    }),
    { selector: ({ name }) => normalizeCategoryName(name) },
  )
  .map(assignOrder);

const checklistArbitrary = fc
  .array(
    createObjectArbitrary({
      id: idArbitrary,
      text: createTextArbitrary(MAX_QUESTION_LENGTH),
      order: fc.constant(0),
    }),
    { minLength: 1 },
  )
  .map(assignOrder);

const waitItemArbitrary = createObjectArbitrary({
  id: idArbitrary,
  name: createTextArbitrary(MAX_WAIT_ITEM_NAME_LENGTH),
  price: optionalAmountArbitrary,
  note: optionalNoteArbitrary,
  createdAt: timestampArbitrary,
  dueAt: timestampArbitrary,
  status: fc.constantFrom('waiting', 'ready', 'letGo', 'bought'),
  resolvedAt: createOptionalArbitrary(timestampArbitrary),
});

const urgeSessionArbitrary = createObjectArbitrary({
  id: idArbitrary,
  startedAt: timestampArbitrary,
  endsAt: timestampArbitrary,
  status: fc.constantFrom('running', 'paused', 'done', 'cancelled'),
  remainingMs: fc.nat(600_000),
});

const dayCountArbitrary = fc.integer({ min: 1, max: MAX_CHALLENGE_DAY_COUNT });

const challengeArbitrary = createObjectArbitrary({
  id: idArbitrary,
  name: createTextArbitrary(MAX_CHALLENGE_NAME_LENGTH),
  startDate: dateKeyArbitrary,
  lengthDays: dayCountArbitrary,
  targetSaving: optionalAmountArbitrary,
  targetNoSpendDays: createOptionalArbitrary(dayCountArbitrary),
  status: fc.constantFrom('active', 'done', 'abandoned'),
});

const settingsArbitrary = createObjectArbitrary({
  reminderTime: fc.constantFrom('00:00', '03:30', '21:00', '23:59'),
  isReminderEnabled: fc.boolean(),
  dialFinish: fc.constantFrom(...DIAL_FINISHES),
  currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
  onboarded: fc.constant(true),
  onboardingDate: createOptionalArbitrary(dateKeyArbitrary),
  urgeReason: createOptionalArbitrary(createTextArbitrary(MAX_URGE_REASON_LENGTH)),
  isWidgetHintDismissed: fc.boolean(),
  lastBackupAt: createOptionalArbitrary(timestampArbitrary),
  backupPromptRecordCount: fc.nat(4000),
});

function createDayRecordArbitrary(
  categories: readonly EssentialCategory[],
): fc.Arbitrary<DayRecord> {
  const changeArbitrary = fc.record({
    date: dateKeyArbitrary,
    state: fc.constantFrom(...ANSWERED_STATES),
    amount: optionalAmountArbitrary,
    savedAmount: optionalAmountArbitrary,
    categoryIds: fc.shuffledSubarray(categories.map(({ id }) => id)),
    note: optionalNoteArbitrary,
    source: fc.constantFrom('app', 'widget'),
  });
  return fc
    .tuple(changeArbitrary, timestampArbitrary)
    .map(([change, now]) => applyDayChange(undefined, change, now));
}

/** The data of an onboarded user, with an empty widget inbox. */
export const appDataArbitrary: fc.Arbitrary<AppData> = categoriesArbitrary.chain((categories) =>
  createObjectArbitrary<AppData>({
    categories: fc.constant(categories),
    checklist: checklistArbitrary,
    waitItems: fc.array(waitItemArbitrary, { maxLength: 5 }),
    urgeSession: fc.option(urgeSessionArbitrary),
    challenges: fc.array(challengeArbitrary, { maxLength: 3 }),
    settings: settingsArbitrary,
    widgetInbox: fc.constant(EMPTY_WIDGET_INBOX),
    recordsByYear: fc
      .uniqueArray(createDayRecordArbitrary(categories), { selector: ({ date }) => date })
      .map((records) => upsertRecords({}, records)),
  }),
);
