import { json } from 'node:stream/consumers';
import { CREATION_ORDER } from '@pawmanac/core/archive/fieldSets';
import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import {
  ARCHIVE_VERSION,
  archiveEntrySchema,
  manifestHeaderSchema,
  manifestSchema,
  type ArchiveEntry,
  type ArchiveManifest,
} from '@pawmanac/core/archive/schemas';
import { groupBy } from '@pawmanac/core/collections';
import { isEntityType, type EntityType } from '@pawmanac/core/entities/registry';
import { AppError } from '@pawmanac/core/errors';
import { MEDIA_KEY_PATTERN } from '@pawmanac/core/media/keys';
import { z } from 'zod';
import { MANIFEST_PATH, MEDIA_PREFIX, parsePageType } from './layout';
import { createDamageError, type ZippedFile } from './zipReader';

export type TypedEntry = ArchiveEntry & { type: EntityType };

export interface Archive {
  manifest: ArchiveManifest;
  mediaByKey: ReadonlyMap<string, ZippedFile>;
  /** Yields the entries a page at a time, in an order in which they can be created. */
  readPages(): AsyncGenerator<TypedEntry[]>;
}

const pageSchema = z.array(archiveEntrySchema);

async function readJsonFile<Output>(file: ZippedFile, schema: z.ZodType<Output>): Promise<Output> {
  if (file.byteCount > ARCHIVE_LIMITS.jsonFileBytes)
    throw new AppError('too_large', `archive: ${file.path} exceeds ${ARCHIVE_LIMITS.jsonFileBytes} bytes`);
  try {
    return schema.parse(await json(file.readChunks()));
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError)
      throw createDamageError(`${file.path} is malformed`);
    throw error;
  }
}

export function createVersionError(reason: string): AppError {
  return new AppError('conflict', `archive: made by a newer version of Pawmanac (${reason})`);
}

async function readManifest(files: readonly ZippedFile[]): Promise<ArchiveManifest> {
  const file = files.find(({ path }) => path === MANIFEST_PATH);
  if (!file) throw createDamageError(`${MANIFEST_PATH} is missing`);
  const { version } = await readJsonFile(file, manifestHeaderSchema);
  if (version > ARCHIVE_VERSION) throw createVersionError(`format version ${version}`);
  const manifest = await readJsonFile(file, manifestSchema);
  if (manifest.entryCount > ARCHIVE_LIMITS.entryCount)
    throw new AppError('too_large', `archive: limited to ${ARCHIVE_LIMITS.entryCount} entries`);
  return manifest;
}

/** Files outside the layout, such as those that an operating system adds, are ignored. */
export async function parseArchive(files: readonly ZippedFile[]): Promise<Archive> {
  const manifest = await readManifest(files);
  const pagesByType = groupBy(files, ({ path }) => parsePageType(path));
  const unknownType = [...pagesByType.keys()].find((type) => type && !isEntityType(type));
  if (unknownType) throw createVersionError(`unknown entity type ${unknownType}`);

  const mediaByKey = new Map(
    files
      .filter(({ path }) => path.startsWith(MEDIA_PREFIX))
      .map((file) => [file.path.slice(MEDIA_PREFIX.length), file] as const)
      .filter(([key]) => MEDIA_KEY_PATTERN.test(key)),
  );
  if (mediaByKey.size !== manifest.mediaCount)
    throw createDamageError(`expected ${manifest.mediaCount} media files, found ${mediaByKey.size}`);

  async function* readPages(): AsyncGenerator<TypedEntry[]> {
    let entryCount = 0;
    for (const type of CREATION_ORDER) {
      for (const file of pagesByType.get(type) ?? []) {
        const entries = await readJsonFile(file, pageSchema);
        entryCount += entries.length;
        if (entryCount > manifest.entryCount)
          throw createDamageError(`more than ${manifest.entryCount} entries`);
        yield entries.map((entry) => ({ ...entry, type }));
      }
    }
    if (entryCount < manifest.entryCount)
      throw createDamageError(`expected ${manifest.entryCount} entries, found ${entryCount}`);
  }

  return { manifest, mediaByKey, readPages };
}
