import type { DayCsvError, NumberedRow } from '../../models/dayCsv';
import type { DayRecord, DayState } from '../../models/dayRecord';
import type { ConflictingRow } from '../../models/importPlan';
import { DAY_STATE_STYLES } from '../../theme/dayStateStyles';
import type { Formatters } from '../../utils/formatters';

export type PlanRow = NumberedRow | ConflictingRow | DayCsvError;
type RowText = { tone: DayState; title: string; subtitle: string };
type DayValues = Pick<DayRecord, 'state' | 'amount' | 'savedAmount' | 'note'> & {
  categoryNames?: string[];
};

function describeValues(values: DayValues, { formatMoney }: Formatters): string {
  const { state, amount, savedAmount, categoryNames, note } = values;
  const parts = [
    DAY_STATE_STYLES[state].label,
    categoryNames?.join(', '),
    amount !== undefined && formatMoney(amount),
    savedAmount !== undefined && `${formatMoney(savedAmount)} saved`,
    note,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function describePlanRow(
  planRow: PlanRow,
  formatters: Formatters,
  isLocked: (date: string) => boolean,
): RowText {
  if (!('row' in planRow)) {
    return { tone: 'unanswered', title: `Line ${planRow.lineNumber}`, subtitle: planRow.message };
  }

  const { row, lineNumber } = planRow;
  const title = `Line ${lineNumber} · ${formatters.formatDate(row.date, 'short')}`;
  const fileValues = describeValues(row, formatters);
  if (!('existingRecord' in planRow)) return { tone: row.state, title, subtitle: fileValues };

  const storedValues = isLocked(row.date)
    ? 'a different answer'
    : describeValues(planRow.existingRecord, formatters);
  return { tone: row.state, title, subtitle: `File: ${fileValues}\nYours: ${storedValues}` };
}
