import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { appDataArbitrary } from '../../test/arbitraries';
import { type AppData, createDefaultAppData } from './appData';
import { parseDayCsvInBatches, serializeDayCsv } from './dayCsv';
import { applyDayChange, type DayChange } from './dayRecord';
import { applyImportPlan, createImportPlan, type ImportOptions, toCsvRows } from './importPlan';
import { listRecords, upsertRecords } from './recordsByYear';

const OPTIONS: ImportOptions = {
  overwriteConflicts: false,
  isPro: false,
  now: 2000,
  generateId: randomUUID,
};

const CATEGORIES = [
  { id: 'rent', name: 'Rent', order: 0, archived: false },
  { id: 'bills', name: 'Bills', order: 1, archived: false },
  { id: 'food', name: 'Food', order: 2, archived: false },
  { id: 'car', name: 'Car', order: 3, archived: true },
];

function buildData(...changes: DayChange[]): AppData {
  const records = changes.map((change) => applyDayChange(undefined, change, 1000));
  return {
    ...createDefaultAppData('USD', randomUUID),
    categories: CATEGORIES,
    recordsByYear: upsertRecords({}, records),
  };
}

async function planImport(data: AppData, text: string) {
  return createImportPlan(await parseDayCsvInBatches(text, jest.fn()), data);
}

async function importText(data: AppData, text: string, options: Partial<ImportOptions> = {}) {
  return applyImportPlan(data, await planImport(data, text), { ...OPTIONS, ...options });
}

describe('toCsvRows', () => {
  it('sorts rows oldest first', () => {
    const data = buildData(
      { date: '2026-12-31', state: 'kept' },
      { date: '2027-01-01', state: 'spent' },
    );

    const rows = toCsvRows(listRecords(data.recordsByYear).reverse(), CATEGORIES);

    expect(rows.map(({ date }) => date)).toEqual(['2026-12-31', '2027-01-01']);
  });

  it('names every category that exists, archived or not', () => {
    const data = buildData({
      date: '2027-01-01',
      state: 'essentials',
      categoryIds: ['car', 'missing', 'rent'],
    });

    expect(toCsvRows(listRecords(data.recordsByYear), CATEGORIES)).toMatchObject([
      { categoryNames: ['Car', 'Rent'] },
    ]);
  });
});

describe('createImportPlan', () => {
  it('classifies each row with its line number', async () => {
    const data = buildData(
      { date: '2027-01-01', state: 'kept' },
      { date: '2027-01-02', state: 'kept' },
    );
    const text = 'date,state\n2027-01-01,kept\n2027-01-02,spent\n2027-01-03,kept\n2027-01-04,yes\n';

    expect(await planImport(data, text)).toMatchObject({
      identicalRows: [{ lineNumber: 2 }],
      conflictingRows: [
        { lineNumber: 3, row: { state: 'spent' }, existingRecord: { state: 'kept' } },
      ],
      newRows: [{ lineNumber: 4 }],
      rejectedRows: [{ lineNumber: 5 }],
    });
  });

  it('compares categories ignoring case and order', async () => {
    const data = buildData({
      date: '2027-01-01',
      state: 'essentials',
      categoryIds: ['rent', 'bills'],
    });

    const plan = await planImport(
      data,
      'date,state,categories\n2027-01-01,essentials,BILLS; rent\n',
    );

    expect(plan.identicalRows).toHaveLength(1);
  });

  it.each(['amount', 'savedAmount', 'categories', 'note'])(
    'detects a conflict in %s',
    async (column) => {
      const data = buildData({ date: '2027-01-01', state: 'essentials' });

      const plan = await planImport(data, `date,state,${column}\n2027-01-01,essentials,5\n`);

      expect(plan.conflictingRows).toHaveLength(1);
    },
  );

  it('does not compare a column that the file lacks', async () => {
    const data = buildData({ date: '2027-01-01', state: 'kept', note: 'Walked' });

    expect((await planImport(data, 'date,state\n2027-01-01,kept\n')).identicalRows).toHaveLength(1);
  });
});

describe('applyImportPlan', () => {
  const keptDayData = buildData({
    date: '2027-01-01',
    state: 'kept',
    savedAmount: 3,
    note: 'Walked',
  });

  it('retains a conflicting record by default', async () => {
    const result = await importText(
      keptDayData,
      'date,state\n2027-01-01,spent\n2027-01-02,spent\n',
    );

    expect(listRecords(result.recordsByYear)).toMatchObject([
      { date: '2027-01-01', state: 'kept', updatedAt: 1000 },
      { date: '2027-01-02', state: 'spent', updatedAt: 2000 },
    ]);
  });

  it('overwrites only the columns that the file has', async () => {
    const result = await importText(keptDayData, 'date,state,note\n2027-01-01,spent,\n', {
      overwriteConflicts: true,
    });

    expect(listRecords(result.recordsByYear)).toMatchObject([
      { state: 'spent', savedAmount: 3, note: undefined },
    ]);
  });

  it('retains a record that was saved after the plan was created', async () => {
    const plan = await planImport(buildData(), 'date,state\n2027-01-01,spent\n');

    expect(applyImportPlan(keptDayData, plan, { ...OPTIONS, overwriteConflicts: true })).toEqual(
      keptDayData,
    );
  });

  it('applies neither the history window nor the freeze limit', async () => {
    const result = await importText(
      buildData(),
      'date,state\n1960-01-01,frozen\n1960-01-02,frozen\n',
    );

    expect(listRecords(result.recordsByYear)).toMatchObject([
      { state: 'frozen' },
      { state: 'frozen' },
    ]);
  });

  it('matches each existing category once, ignoring case', async () => {
    const result = await importText(
      buildData(),
      'date,state,categories\n2027-01-01,essentials,RENT; car; rent\n',
    );

    expect(listRecords(result.recordsByYear)).toMatchObject([{ categoryIds: ['rent', 'car'] }]);
    expect(result.categories).toBe(CATEGORIES);
  });

  it.each([
    { isPro: false, archived: true },
    { isPro: true, archived: false },
  ])(
    'sets archived=$archived past the free limit when isPro=$isPro',
    async ({ isPro, archived }) => {
      const text = 'date,state,categories\n2027-01-01,essentials,Vet; Medicine; vet\n';

      const result = await importText(buildData(), text, { isPro });

      expect(result.categories.slice(4)).toMatchObject([
        { name: 'Vet', order: 4, archived: false },
        { name: 'Medicine', order: 5, archived },
      ]);
    },
  );

  it('creates no category for a row that is not written', async () => {
    const result = await importText(
      keptDayData,
      'date,state,categories\n2027-01-01,essentials,Vet\n',
    );

    expect(result.categories).toBe(CATEGORIES);
  });
});

describe('export followed by import', () => {
  const parameters = { seed: 20270108, numRuns: 500 };

  function exportText(data: AppData) {
    return serializeDayCsv(toCsvRows(listRecords(data.recordsByYear), data.categories));
  }

  function listColumnValues({ recordsByYear, categories }: AppData) {
    return listRecords(recordsByYear).map(({ categoryIds, source, updatedAt, ...values }) => ({
      ...values,
      categoryNames: categoryIds.map(
        (id) => categories.find((category) => category.id === id)?.name,
      ),
    }));
  }

  it('preserves all six columns in empty data', async () => {
    const property = fc.asyncProperty(appDataArbitrary, async (data) => {
      const result = await importText({ ...buildData(), categories: [] }, exportText(data));

      expect(listColumnValues(result)).toEqual(listColumnValues(data));
    });

    await fc.assert(property, parameters);
  });

  it('classifies every row as identical in the exported data', async () => {
    const property = fc.asyncProperty(appDataArbitrary, async (data) => {
      const plan = await planImport(data, exportText(data));

      expect(plan.identicalRows).toHaveLength(listRecords(data.recordsByYear).length);
    });

    await fc.assert(property, parameters);
  });
});
