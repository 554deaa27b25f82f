import type { EssentialCategory } from './category';
import type { DayRecord } from './dayRecord';

/** `category` is undefined for the essentials days that have none. */
export type CategoryShare = { category?: EssentialCategory; dayCount: number; amount: number };

/** Rounds the running total instead of each share, so that the shares sum to the exact total. */
function roundShares(shares: CategoryShare[], fractionDigitCount: number): CategoryShare[] {
  const scale = 10 ** fractionDigitCount;
  let runningTotal = 0;
  return shares.map((share) => {
    const previousMinorUnits = Math.round(runningTotal * scale);
    runningTotal += share.amount;
    return { ...share, amount: (Math.round(runningTotal * scale) - previousMinorUnits) / scale };
  });
}

/** Counts essentials days per category, most days first. A day's amount is divided equally. */
export function calculateCategorySplit(
  records: readonly DayRecord[],
  categories: readonly EssentialCategory[],
  fractionDigitCount: number,
): CategoryShare[] {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const shares = new Map<EssentialCategory | undefined, CategoryShare>();
  for (const record of records) {
    if (record.state !== 'essentials') continue;
    const knownCategories = record.categoryIds.flatMap((id) => categoriesById.get(id) ?? []);
    const dayCategories = knownCategories.length > 0 ? knownCategories : [undefined];
    for (const category of dayCategories) {
      const share = shares.get(category) ?? { category, dayCount: 0, amount: 0 };
      share.dayCount += 1;
      share.amount += (record.amount ?? 0) / dayCategories.length;
      shares.set(category, share);
    }
  }
  const sortedShares = [...shares.values()].sort((left, right) => right.dayCount - left.dayCount);
  return roundShares(sortedShares, fractionDigitCount);
}
