import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { appDataArbitrary } from '../../test/arbitraries';
import fixture from '../../test/fixtures/backup-v1.json';
import { listDates } from '../utils/dateKey';
import { createDefaultAppData } from './appData';
import { MAX_BACKUP_BYTE_COUNT, parseBackup, serializeBackup, summarizeAppData } from './backup';
import { MAX_IMPORT_JSON_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from './csv/importLimits';
import { MAX_IMPORT_BYTE_COUNT, parseDayCsvInBatches } from './dayCsv';
import { applyImportPlan, createImportPlan } from './importPlan';

const FIXTURE_TEXT = JSON.stringify(fixture);
const { records, ...fixtureSlices } = fixture.data;

function parseValidBackup(text: string) {
  const result = parseBackup(text);
  if ('error' in result) throw new Error(`parseBackup returned error=${result.error}`);
  return result.backup;
}

function buildBackupText(dataOverrides: object) {
  return JSON.stringify({ ...fixture, data: { ...fixture.data, ...dataOverrides } });
}

describe('serializeBackup', () => {
  it('writes the version 1 layout without the widget inbox', () => {
    const widgetInbox = { importedAnswerIds: ['answer-1'], conflictingAnswers: [] };
    const data = { ...parseValidBackup(FIXTURE_TEXT).data, widgetInbox };

    expect(JSON.parse(serializeBackup(data, fixture.createdAt))).toEqual(fixture);
  });
});

describe('parseBackup', () => {
  it('opens the version 1 fixture', () => {
    expect(parseValidBackup(FIXTURE_TEXT)).toEqual({
      createdAt: 1799010000000,
      data: {
        ...fixtureSlices,
        recordsByYear: { 2026: records.slice(0, 2), 2027: records.slice(2) },
      },
    });
  });

  it('accepts a byte-order mark', () => {
    expect(parseValidBackup(`\uFEFF${FIXTURE_TEXT}`)).toEqual(parseValidBackup(FIXTURE_TEXT));
  });

  it('sorts records by date', () => {
    const text = buildBackupText({ records: [...records].reverse() });

    expect(parseValidBackup(text)).toEqual(parseValidBackup(FIXTURE_TEXT));
  });

  const [record] = records;
  const [category] = fixtureSlices.categories;
  const [waitItem] = fixtureSlices.waitItems;

  it.each([
    ['an empty file', '\n', 'This file is empty'],
    ['a truncated file', FIXTURE_TEXT.slice(0, 300), 'cut off'],
    ['unrelated JSON', '{"version":2,"habits":[]}', 'isn’t an Unspent backup'],
    ['a JSON null', 'null', 'isn’t an Unspent backup'],
    ['unrelated text', '%PDF-1.7', 'isn’t an Unspent backup'],
    ['a CSV file', '\uFEFFdate,state\n2027-01-01,kept\n', 'Import it instead'],
    ['a newer version', '{"format":"unspent-backup","version":2}', 'newer version of Unspent'],
    ['missing data', '{"format":"unspent-backup","version":1}', 'its contents can’t be read'],
    ['missing settings', buildBackupText({ settings: undefined }), 'its settings can’t be read'],
    [
      'an invalid record',
      buildBackupText({ records: [record, { ...record, state: 'maybe' }] }),
      'entry 2 in its days',
    ],
    [
      'an unsupported year',
      buildBackupText({ records: [{ ...record, date: '0027-01-01' }] }),
      'entry 1 in its days',
    ],
    ['a duplicate date', buildBackupText({ records: [record, record] }), 'holds 2026-12-30 twice'],
    [
      'a duplicate id',
      buildBackupText({ waitItems: [waitItem, waitItem] }),
      'twice in its waiting list',
    ],
    [
      'a duplicate category name',
      buildBackupText({ categories: [category, { ...category, id: 'other', name: 'RENT' }] }),
      'the category “RENT” twice',
    ],
  ])('refuses %s', (_description, text, messageFragment) => {
    expect(parseBackup(text)).toEqual({ error: expect.stringContaining(messageFragment) });
  });

  it('refuses text longer than MAX_BACKUP_BYTE_COUNT', () => {
    expect(parseBackup('x'.repeat(MAX_BACKUP_BYTE_COUNT + 1))).toEqual({
      error: expect.stringContaining('larger than 64 MB'),
    });
  });
});

describe('backup followed by restore', () => {
  it('preserves everything except the widget inbox', () => {
    const property = fc.property(appDataArbitrary, (appData) => {
      const { widgetInbox, ...data } = appData;

      expect(parseBackup(serializeBackup(appData, 5000))).toEqual({
        backup: { createdAt: 5000, data },
      });
    });

    fc.assert(property, { seed: 20270108, numRuns: 300 });
  });

  it('restores an import at the size, row and expansion limits', async () => {
    const lineLength = Math.floor(MAX_IMPORT_BYTE_COUNT / MAX_IMPORT_ROW_COUNT) - 1;
    const lines = listDates('1900-01-01', '2040-01-01')
      .slice(0, MAX_IMPORT_ROW_COUNT)
      .map((date) =>
        `${date},essentials,1,1,a;b;c;d;e;f;g;h;i;j,${'\\'.repeat(27)}`.padEnd(lineLength, 'n'),
      );
    const csvText = `date,state,amount,savedAmount,categories,note\n${lines.join('\n')}\n`;
    const emptyData = createDefaultAppData('USD', randomUUID);
    const plan = createImportPlan(await parseDayCsvInBatches(csvText, jest.fn()), emptyData);
    const options = {
      overwriteConflicts: false,
      isPro: false,
      now: fixture.createdAt,
      generateId: randomUUID,
    };

    const text = serializeBackup(applyImportPlan(emptyData, plan, options), fixture.createdAt);

    expect(Buffer.byteLength(text)).toBeLessThan(MAX_IMPORT_JSON_BYTE_COUNT);
    expect(summarizeAppData(parseValidBackup(text).data).dayCount).toBe(50_000);
  });
});

describe('summarizeAppData', () => {
  it('counts each collection and finds the date range', () => {
    expect(summarizeAppData(parseValidBackup(FIXTURE_TEXT).data)).toEqual({
      dayCount: 4,
      firstDate: '2026-12-30',
      lastDate: '2027-01-02',
      categoryCount: 3,
      questionCount: 2,
      waitItemCount: 2,
      challengeCount: 1,
    });
  });

  it('has no date range without records', () => {
    expect(summarizeAppData(createDefaultAppData('USD', randomUUID))).toMatchObject({
      dayCount: 0,
      firstDate: undefined,
      lastDate: undefined,
    });
  });
});
