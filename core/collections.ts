export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

export function listUnique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** Code-unit order, which is chronological for ISO dates and UTC instants. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Deep equality of JSON values. Key order is ignored because jsonb does not preserve it. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) return false;
  const rightValues = new Map<string, unknown>(Object.entries(right));
  const leftEntries = Object.entries(left);
  return (
    leftEntries.length === rightValues.size &&
    leftEntries.every(([key, value]) => isJsonEqual(value, rightValues.get(key)))
  );
}
