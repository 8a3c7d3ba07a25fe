import { ENTITY_POLICIES, type EntityType } from '../entities/registry';
import { deriveId } from '../ids';
import { createMediaKey, getAttachmentKind, getMediaKind, getPosterKey, isUploadedBy } from '../media/keys';
import type { RowData, SyncRow, Write } from '../sync/protocol';

/** How the rows of one account become rows of another. */
export interface Remapping {
  userId: string;
  /** New values by old value: the source user's id, each row id, and each media key whose file is available. */
  replacements: ReadonlyMap<string, string>;
}

type SourceRow = Pick<SyncRow, 'space' | 'id' | 'data'> & { type: EntityType };

const SERVER_WRITTEN_FIELDS = ['authorId', 'deleted'];

/** A higher `generation` gives another id, for use when the previous one was purged. */
export function deriveImportedId(userId: string, sourceId: string, generation = 0): string {
  return deriveId('import', userId, sourceId, generation);
}

export function deriveImportedMediaKey(userId: string, sourceKey: string): string {
  if (isUploadedBy(sourceKey, userId)) return sourceKey;
  // A poster is found by its video's key, so it follows that key.
  if (getAttachmentKind(sourceKey) === 'poster')
    return getPosterKey(deriveImportedMediaKey(userId, sourceKey.slice(0, sourceKey.lastIndexOf('.'))));
  return createMediaKey(userId, deriveImportedId(userId, sourceKey), getMediaKind(sourceKey));
}

/** False for a type whose rows the server derives from other rows. */
export function isImportedType(type: EntityType): boolean {
  return ENTITY_POLICIES[type].writer !== 'server';
}

export function omitServerFields(data: RowData): RowData {
  return Object.fromEntries(Object.entries(data).filter(([field]) => !SERVER_WRITTEN_FIELDS.includes(field)));
}

function replaceStrings(value: unknown, replacements: Remapping['replacements']): unknown {
  if (typeof value === 'string') return replacements.get(value) ?? value;
  if (Array.isArray(value)) return value.map((element) => replaceStrings(element, replacements));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      replacements.get(key) ?? key,
      replaceStrings(child, replacements),
    ]),
  );
}

function removeUnavailableMedia(value: unknown, replacements: Remapping['replacements']): unknown {
  const isAvailable = (key: unknown): boolean => typeof key === 'string' && replacements.has(key);
  if (Array.isArray(value)) return value.filter(isAvailable);
  return isAvailable(value) ? value : null;
}

/**
 * The write that recreates `row` for `userId`. A pet's copy of a private row, such as a custom record
 * type, is addressed to the user's space, from which the server copies it again.
 */
export function remapRow(
  { type, space, id, data }: SourceRow,
  { userId, replacements }: Remapping,
): Write & { type: EntityType } {
  const { spaceKind, mediaFields = [] } = ENTITY_POLICIES[type];
  const set: RowData = Object.fromEntries(
    Object.entries(omitServerFields(data)).map(([field, value]) => [
      field,
      replaceStrings(
        mediaFields.includes(field) ? removeUnavailableMedia(value, replacements) : value,
        replacements,
      ),
    ]),
  );
  return {
    type,
    space: spaceKind === 'user' ? userId : (replacements.get(space) ?? space),
    row: replacements.get(id) ?? id,
    set,
  };
}
