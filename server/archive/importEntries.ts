import { randomUUID } from 'node:crypto';
import type { User } from '@pawmanac/core/accounts/user';
import { listCreationSets, pickMissingFields } from '@pawmanac/core/archive/fieldSets';
import { remapRow, type Remapping } from '@pawmanac/core/archive/remap';
import { listUnique } from '@pawmanac/core/collections';
import type { EntityType } from '@pawmanac/core/entities/registry';
import { listProjections } from '@pawmanac/core/sync/projections';
import { getRowKey, type RowData, type SyncRow } from '@pawmanac/core/sync/protocol';
import { packPushes } from '@pawmanac/core/sync/queue';
import type { ServerContext } from '../context';
import { pushMutations } from '../sync/push';
import type { TypedEntry } from './parseArchive';

interface EntryImport {
  context: ServerContext;
  user: User;
  remapping: Remapping;
  /** The importer's ids of the pets that this import adds. */
  addedPetIds: ReadonlySet<unknown>;
}

/** The changes that complete a row which the importer already has, without overwriting their edits. */
function buildCompletingSet(
  type: EntityType,
  fields: RowData,
  existing: SyncRow,
  addedPetIds: ReadonlySet<unknown>,
): RowData {
  // An expense imported before one of its pets needs a write, which projects that pet's portion.
  const needsProjection =
    listProjections(type).length > 0 &&
    Object.values(fields)
      .flat()
      .some((value) => addedPetIds.has(value));
  const missingFields = pickMissingFields(type, fields, existing);
  return existing.data.deleted || needsProjection ? { ...missingFields, deleted: false } : missingFields;
}

/** Creates the missing rows of `entries` and restores the deleted ones. Returns the type of each. */
export async function importEntries(
  { context, user, remapping, addedPetIds }: EntryImport,
  entries: readonly TypedEntry[],
): Promise<{ addedTypes: EntityType[]; refusedCount: number }> {
  const writes = entries.map((entry) => ({
    ...remapRow(entry, remapping),
    createdAt: Date.parse(entry.createdAt),
  }));
  const existingRows = await context.database.stores.rows.findRows(
    listUnique(writes.map(({ space }) => space)),
    writes.map(({ row }) => row),
  );
  const existingByKey = new Map(existingRows.map((row) => [getRowKey(row.space, row.id), row]));

  const changes = writes
    .map(({ type, space, row, set: fields, createdAt }) => {
      const existing = existingByKey.get(getRowKey(space, row));
      const sets = existing
        ? [buildCompletingSet(type, fields, existing, addedPetIds)]
        : listCreationSets(type, fields);
      const at = existing ? context.getTime() : Math.max(createdAt, 0);
      const group = randomUUID();
      const mutations = sets
        .filter((set) => Object.keys(set).length > 0)
        .map((set) => ({ id: randomUUID(), group, type, space, row, at, set }));
      return { type, mutations, isAddition: !existing || Boolean(existing.data.deleted) };
    })
    .filter(({ mutations }) => mutations.length > 0);

  const refusedIds = new Set<string>();
  for (const mutations of packPushes(changes.map((change) => change.mutations))) {
    for (const { id, ok } of await pushMutations(context, user, mutations)) if (!ok) refusedIds.add(id);
  }
  const accepted = changes.filter(({ mutations }) => !mutations.some(({ id }) => refusedIds.has(id)));
  return {
    addedTypes: accepted.filter(({ isAddition }) => isAddition).map(({ type }) => type),
    refusedCount: changes.length - accepted.length,
  };
}
