import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { listCreationSets, NO_DATE_LIMIT } from '@pawmanac/core/archive/fieldSets';
import { isImportedType, omitServerFields } from '@pawmanac/core/archive/remap';
import { ENTITY_DEFINITIONS } from '@pawmanac/core/entities/schemas';
import { validateFields } from '@pawmanac/core/entities/validate';
import { createVersionError, type Archive, type TypedEntry } from './parseArchive';
import { createDamageError } from './zipReader';

function verifyEntry({ type, id, data }: TypedEntry): void {
  const fields = omitServerFields(data);
  const unknownField = Object.keys(fields).find(
    (field) => !Object.hasOwn(ENTITY_DEFINITIONS[type].schema.shape, field),
  );
  if (unknownField) throw createVersionError(`unknown field ${type}.${unknownField}`);
  try {
    for (const [index, set] of listCreationSets(type, fields).entries())
      validateFields(type, set, { ...NO_DATE_LIMIT, isCreate: index === 0 });
  } catch (error) {
    throw createDamageError(`${type} ${id}: ${String(error)}`);
  }
}

/** Reads the whole archive, so that a damaged one is refused before anything is written. */
export async function verifyArchive(archive: Archive): Promise<void> {
  for await (const page of archive.readPages()) {
    for (const entry of page) if (isImportedType(entry.type)) verifyEntry(entry);
  }
  for (const file of archive.mediaByKey.values()) await finished(Readable.from(file.readChunks()).resume());
}
