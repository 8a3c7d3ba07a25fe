/** The number of leading `items` whose rows start within `height`. */
export function countVisibleRows<Item>(
  items: readonly Item[],
  height: number,
  getRowHeight: (item: Item) => number,
): number {
  let rowCount = 0;
  let filledHeight = 0;
  for (const item of items) {
    if (filledHeight >= height) break;
    rowCount += 1;
    filledHeight += getRowHeight(item);
  }
  return rowCount;
}
