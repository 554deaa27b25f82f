/** Returns `items` with `item` in the position of the same id, or appended when the id is new. */
export function upsertById<TItem extends { id: string }>(
  items: readonly TItem[],
  item: TItem,
): TItem[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existingItem) => (existingItem.id === item.id ? item : existingItem));
}
