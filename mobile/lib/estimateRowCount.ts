/**
 * The number of rows that it takes to fill `height`, at least one. Rows after the last are assumed to be
 * of average height. Undefined if there are no rows.
 */
export function estimateRowCount(
  height: number,
  getRowHeight: (index: number) => number | undefined,
): number | undefined {
  let rowCount = 0;
  let filledHeight = 0;
  for (let rowHeight = getRowHeight(0); rowHeight; rowHeight = getRowHeight(rowCount)) {
    rowCount += 1;
    filledHeight += rowHeight;
    if (filledHeight >= height) return rowCount;
  }
  return rowCount === 0 ? undefined : Math.ceil((rowCount * height) / filledHeight);
}
