import { groupBy } from '../collections';
import type { Write } from '../sync/protocol';
import { buildCreate } from '../sync/writes';
import type { ImportPlan } from './planImport';

/** A new type takes its unit from the first of its records that has a value. */
function buildRecordTypeWrites({ newRows, newTypeNameById }: ImportPlan, userId: string): Write[] {
  const records = newRows.flatMap(({ entry }) => (entry.type === 'record' ? [entry.data] : []));
  return [...groupBy(records, ({ typeId }) => typeId)].flatMap(([id, typeRecords]) => {
    const name = newTypeNameById.get(id);
    if (!name) return [];
    const recordWithValue = typeRecords.find(({ value }) => value !== null);
    return buildCreate(
      { type: 'recordType', space: userId, id },
      { name, hasValue: recordWithValue !== undefined, unit: recordWithValue?.unit ?? null },
    );
  });
}

/** New record types come first, because the server refuses a record of an unknown type. */
export function buildImportWrites(plan: ImportPlan, userId: string): Write[] {
  const entryWrites = plan.newRows.map(({ id, entry: { type, space, data } }) =>
    buildCreate({ type, space, id }, data),
  );
  return buildRecordTypeWrites(plan, userId).concat(entryWrites);
}
