import type { ArchivePreview } from '@pawmanac/core/archive/protocol';
import { getMediaKind } from '@pawmanac/core/media/keys';
import type { Stores } from '../db/stores';
import type { Archive } from './parseArchive';
import { planImport } from './planImport';

export async function previewArchive(
  stores: Stores,
  userId: string,
  archive: Archive,
): Promise<Omit<ArchivePreview, 'uploadId'>> {
  const { pets, entryCount, mediaKeysBySpace } = await planImport(stores, userId, archive);
  const referencedKeys = new Set([...mediaKeysBySpace.values()].flatMap((keys) => [...keys]));
  const mediaKeys = [...referencedKeys].filter((key) => archive.mediaByKey.has(key));
  return {
    exportedAt: archive.manifest.exportedAt,
    pets,
    entryCount,
    mediaCount: mediaKeys.length,
    videoCount: mediaKeys.filter((key) => getMediaKind(key) === 'video').length,
  };
}
