/** The React key of each item's row, by item key, in list order. */
export type RowIds = ReadonlyMap<string, number>;

/** An item keeps its row. A new item reuses the row of the item it replaces, or gets a new one if it replaces none. */
export function assignRowIds(previousIds: RowIds, itemKeys: readonly string[]): RowIds {
  const freeIdByIndex = [...previousIds].map(([key, id]) => (itemKeys.includes(key) ? undefined : id));
  const firstNewId = Math.max(-1, ...previousIds.values()) + 1;
  return new Map(
    itemKeys.map((key, index) => [key, previousIds.get(key) ?? freeIdByIndex[index] ?? firstNewId + index]),
  );
}
