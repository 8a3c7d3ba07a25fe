import { groupBy } from '../collections';
import type { SyncRow, Write } from '../sync/protocol';
import { CREATION_ORDER, listCreationSets } from './fieldSets';
import { deriveImportedId, deriveImportedMediaKey, isImportedType, remapRow } from './remap';

interface SourceDiary {
  userId: string;
  rows: readonly SyncRow[];
  /** The keys whose files can be uploaded again. Other keys are removed from their rows. */
  mediaKeys: readonly string[];
}

/** The writes, in order, that recreate a diary held in memory for `userId`. Deleted rows and pets are left out. */
export function buildImportWrites(source: SourceDiary, userId: string): Write[] {
  const liveRows = source.rows.filter(({ data }) => !data.deleted);
  const petIds = liveRows.filter(({ type }) => type === 'pet').map(({ id }) => id);
  const rowsBySpace = groupBy(liveRows, ({ space }) => space);
  // Private rows come last, so that each replaces its copies in pets' spaces.
  const rows = [...petIds, source.userId].flatMap((space) => rowsBySpace.get(space) ?? []);
  const replacements = new Map([
    ...rows.map(({ id }) => [id, deriveImportedId(userId, id)] as const),
    ...source.mediaKeys.map((key) => [key, deriveImportedMediaKey(userId, key)] as const),
    [source.userId, userId] as const,
  ]);
  const rowsByType = groupBy(rows, ({ type }) => type);
  return CREATION_ORDER.filter(isImportedType).flatMap((type) => {
    const writes = (rowsByType.get(type) ?? []).map((row) =>
      remapRow({ ...row, type }, { userId, replacements }),
    );
    const writeById = new Map(writes.map((write) => [write.row, write]));
    return [...writeById.values()].flatMap((write) =>
      listCreationSets(type, write.set).map((set) => ({ ...write, set })),
    );
  });
}
