import { isCountedType } from '@pawmanac/core/archive/counts';
import { deriveImportedId, isImportedType } from '@pawmanac/core/archive/remap';
import type { ArchivePet } from '@pawmanac/core/archive/protocol';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { ENTITY_POLICIES, isEntityType } from '@pawmanac/core/entities/registry';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import type { Stores } from '../db/stores';
import { listActiveRoles } from '../spaces/roles';
import type { Archive, TypedEntry } from './parseArchive';

interface ImportPlan {
  /** The importer's id for each id in the archive. */
  targetIds: Map<string, string>;
  pets: ArchivePet[];
  entryCount: number;
  /** The archive's media keys by the archive's space id. */
  mediaKeysBySpace: Map<string, Set<string>>;
}

type IdPair = [sourceId: string, targetId: string];

interface Importer {
  stores: Stores;
  userId: string;
  spaceIds: string[];
  /** True if the importer exported the archive, so that rows which still exist keep their ids. */
  isExporter: boolean;
}

/** Skips each id whose space the importer has lost, by a purge or by leaving it. */
async function resolvePetId(
  { stores, userId, spaceIds, isExporter }: Importer,
  sourceId: string,
): Promise<string> {
  if (isExporter && spaceIds.includes(sourceId)) return sourceId;
  for (let generation = 0; ; generation++) {
    const id = deriveImportedId(userId, sourceId, generation);
    if (spaceIds.includes(id) || (await stores.spaces.listSpaces([id])).length === 0) return id;
  }
}

/** Leaves out projected rows, which share the id of their source. */
async function findWrittenRows(
  { stores, spaceIds, userId }: Importer,
  ids: readonly string[],
): Promise<SyncRow[]> {
  const rows = await stores.rows.findRows(spaceIds, ids);
  return rows.filter(
    ({ type, space }) =>
      isEntityType(type) &&
      isImportedType(type) &&
      (space === userId || ENTITY_POLICIES[type].spaceKind !== 'user'),
  );
}

/** Skips each id whose row was purged, because a tombstone refuses every write. */
async function deriveRowIds(importer: Importer, sourceIds: string[], generation: number): Promise<IdPair[]> {
  if (sourceIds.length === 0) return [];
  const pairs = sourceIds.map((id): IdPair => [id, deriveImportedId(importer.userId, id, generation)]);
  const rows = await findWrittenRows(
    importer,
    pairs.map(([, targetId]) => targetId),
  );
  const purgedIds = new Set(rows.filter(({ data }) => data.purged).map(({ id }) => id));
  const unresolvedIds = pairs.filter(([, targetId]) => purgedIds.has(targetId)).map(([id]) => id);
  return [
    ...pairs.filter(([, targetId]) => !purgedIds.has(targetId)),
    ...(await deriveRowIds(importer, unresolvedIds, generation + 1)),
  ];
}

async function resolveRowIds(importer: Importer, sourceIds: string[]): Promise<IdPair[]> {
  const rows = importer.isExporter ? await findWrittenRows(importer, sourceIds) : [];
  const keptIds = new Set(rows.filter(({ data }) => !data.purged).map(({ id }) => id));
  return [
    ...[...keptIds].map((id): IdPair => [id, id]),
    ...(await deriveRowIds(
      importer,
      sourceIds.filter((id) => !keptIds.has(id)),
      0,
    )),
  ];
}

/** Determines the id that each row of `archive` has in the importer's diary. Writes nothing. */
export async function planImport(stores: Stores, userId: string, archive: Archive): Promise<ImportPlan> {
  const spaceIds = [...(await listActiveRoles(stores, userId)).keys()];
  const importer = { stores, userId, spaceIds, isExporter: archive.manifest.userId === userId };
  const targetIds = new Map([[archive.manifest.userId, userId]]);
  const pets: ArchivePet[] = [];
  const mediaKeysBySpace = new Map<string, Set<string>>();
  let entryCount = 0;

  async function addPet({ id, data }: TypedEntry): Promise<void> {
    if (pets.length === LIMITS.visiblePets)
      throw new AppError('too_large', `archive: limited to ${LIMITS.visiblePets} pets`);
    const targetId = await resolvePetId(importer, id);
    const [existing] = await stores.rows.findRootRows([targetId]);
    targetIds.set(id, targetId);
    pets.push({ id, name: String(data.name), isInDiary: existing !== undefined && !existing.data.deleted });
  }

  for await (const page of archive.readPages()) {
    const entries = page.filter(({ type }) => isImportedType(type));
    for (const entry of entries) {
      if (entry.type === 'pet') await addPet(entry);
      if (isCountedType(entry.type)) entryCount++;
      for (const key of listMediaKeys(entry))
        mediaKeysBySpace.set(entry.space, (mediaKeysBySpace.get(entry.space) ?? new Set<string>()).add(key));
    }
    const sourceIds = entries.map(({ id }) => id).filter((id) => !targetIds.has(id));
    for (const [sourceId, targetId] of await resolveRowIds(importer, sourceIds))
      targetIds.set(sourceId, targetId);
  }
  return { targetIds, pets, entryCount, mediaKeysBySpace };
}
