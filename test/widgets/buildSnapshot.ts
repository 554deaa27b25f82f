import type { DayRecord } from '../../src/models/dayRecord';
import { upsertRecords } from '../../src/models/recordsByYear';
import { calculateStreaks } from '../../src/models/streak';
import { createWidgetSnapshot, type WidgetSnapshot } from '../../src/models/widgetSnapshot';

export function buildSnapshot(
  records: DayRecord[],
  date: string,
  fields: Partial<WidgetSnapshot> = {},
) {
  return createWidgetSnapshot(upsertRecords({}, records), calculateStreaks(records, date), {
    date,
    questionDate: date,
    questionDateLabel: '21 Jan',
    onboardingDate: '2020-01-01',
    dialFinish: 'cobalt',
    ...fields,
  });
}
