import type { AppData } from './appData';
import { type EssentialCategory, normalizeCategoryName } from './category';
import type { CsvColumn } from './csv/csvRow';
import type { DayCsvError, DayCsvRow, NumberedRow, ParsedDayCsv } from './dayCsv';
import { applyDayChange, type DayChange, type DayRecord } from './dayRecord';
import { canAddCategory } from './limits';
import { assignOrder } from './ordering';
import { compareByDate, indexRecordsByDate, listRecords, upsertRecords } from './recordsByYear';

export type ConflictingRow = NumberedRow & { existingRecord: DayRecord };

export type ImportPlan = {
  /** The columns that the file has. Any other column is neither compared nor overwritten. */
  columns: CsvColumn[];
  ignoredColumnNames: string[];
  newRows: NumberedRow[];
  identicalRows: NumberedRow[];
  conflictingRows: ConflictingRow[];
  rejectedRows: DayCsvError[];
};

export type ImportOptions = {
  overwriteConflicts: boolean;
  isPro: boolean;
  now: number;
  generateId: () => string;
};

function indexNamesById(categories: readonly EssentialCategory[]): Map<string, string> {
  return new Map(categories.map(({ id, name }) => [id, name]));
}

function toCsvRow(record: DayRecord, namesById: ReadonlyMap<string, string>): DayCsvRow {
  const { date, state, amount, savedAmount, note } = record;
  const categoryNames = record.categoryIds.flatMap((id) => namesById.get(id) ?? []);
  return { date, state, amount, savedAmount, categoryNames, note };
}

/** Converts `records` to export rows, oldest first. `categories` includes the archived ones. */
export function toCsvRows(
  records: readonly DayRecord[],
  categories: readonly EssentialCategory[],
): DayCsvRow[] {
  const namesById = indexNamesById(categories);
  return records.map((record) => toCsvRow(record, namesById)).sort(compareByDate);
}

function haveEqualCategories(left: DayCsvRow, right: DayCsvRow): boolean {
  const leftNames = left.categoryNames.map(normalizeCategoryName);
  const rightNames = right.categoryNames.map(normalizeCategoryName);
  return (
    leftNames.every((name) => rightNames.includes(name)) &&
    rightNames.every((name) => leftNames.includes(name))
  );
}

function areRowsEqual(left: DayCsvRow, right: DayCsvRow, columns: readonly CsvColumn[]): boolean {
  return columns.every((column) =>
    column === 'categories' ? haveEqualCategories(left, right) : left[column] === right[column],
  );
}

export function createImportPlan(
  { columns, ignoredColumnNames, numberedRows, errors }: ParsedDayCsv,
  data: Pick<AppData, 'recordsByYear' | 'categories'>,
): ImportPlan {
  const recordsByDate = indexRecordsByDate(listRecords(data.recordsByYear));
  const namesById = indexNamesById(data.categories);
  const plan: ImportPlan = {
    columns,
    ignoredColumnNames,
    newRows: [],
    identicalRows: [],
    conflictingRows: [],
    rejectedRows: errors,
  };

  for (const numberedRow of numberedRows) {
    const existingRecord = recordsByDate.get(numberedRow.row.date);
    if (existingRecord === undefined) {
      plan.newRows.push(numberedRow);
    } else if (areRowsEqual(numberedRow.row, toCsvRow(existingRecord, namesById), columns)) {
      plan.identicalRows.push(numberedRow);
    } else {
      plan.conflictingRows.push({ ...numberedRow, existingRecord });
    }
  }
  return plan;
}

/** Appends a category for each of `names` that none has, archived once the free limit is reached. */
function addMissingCategories(
  categories: EssentialCategory[],
  names: readonly string[],
  { isPro, generateId }: ImportOptions,
): EssentialCategory[] {
  const knownNames = new Set(categories.map(({ name }) => normalizeCategoryName(name)));
  let activeCount = categories.filter(({ archived }) => !archived).length;
  const result = [...categories];

  for (const name of names) {
    const normalizedName = normalizeCategoryName(name);
    if (knownNames.has(normalizedName)) continue;
    knownNames.add(normalizedName);

    const archived = !canAddCategory(activeCount, isPro);
    if (!archived) activeCount += 1;
    result.push({ id: generateId(), name, order: result.length, archived });
  }
  return result.length === categories.length ? categories : assignOrder(result);
}

function toDayChange(
  row: DayCsvRow,
  columns: readonly CsvColumn[],
  idsByName: ReadonlyMap<string, string>,
): DayChange {
  const change: DayChange = { date: row.date, state: row.state };
  if (columns.includes('amount')) change.amount = row.amount;
  if (columns.includes('savedAmount')) change.savedAmount = row.savedAmount;
  if (columns.includes('note')) change.note = row.note;
  if (columns.includes('categories')) {
    const names = new Set(row.categoryNames.map(normalizeCategoryName));
    change.categoryIds = [...names].flatMap((name) => idsByName.get(name) ?? []);
  }
  return change;
}

/** Returns `data` with the plan's rows written. The history window and freeze limit do not apply. */
export function applyImportPlan(data: AppData, plan: ImportPlan, options: ImportOptions): AppData {
  const recordsByDate = indexRecordsByDate(listRecords(data.recordsByYear));
  // A widget can answer a day after the plan was created. The user has not seen that conflict.
  const newRows = plan.newRows.filter(({ row }) => !recordsByDate.has(row.date));
  const overwritingRows = options.overwriteConflicts ? plan.conflictingRows : [];
  const rows = newRows.concat(overwritingRows).map(({ row }) => row);

  const usedNames = rows.flatMap((row) => row.categoryNames);
  const categories = addMissingCategories(data.categories, usedNames, options);
  const idsByName = new Map(categories.map(({ id, name }) => [normalizeCategoryName(name), id]));

  const records = rows.map((row) => {
    const change = toDayChange(row, plan.columns, idsByName);
    return applyDayChange(recordsByDate.get(row.date), change, options.now);
  });
  return { ...data, categories, recordsByYear: upsertRecords(data.recordsByYear, records) };
}
