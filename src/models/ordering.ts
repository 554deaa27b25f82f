/** Sets each item's `order` to its index. Ordered lists are stored sorted by `order`. */
export function assignOrder<TItem extends { order: number }>(items: readonly TItem[]): TItem[] {
  return items.map((item, index) => ({ ...item, order: index }));
}

export function moveItem<TItem extends { order: number }>(
  items: readonly TItem[],
  fromIndex: number,
  toIndex: number,
): TItem[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return assignOrder(reordered);
}
