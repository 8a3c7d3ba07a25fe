import type { ServerContext } from '../context';

const FILES_PER_BATCH = 100;

export async function deleteDueMedia({ database, blobs, getTime }: ServerContext): Promise<void> {
  const { account } = database.stores;
  for (;;) {
    const files = await account.listDueMedia(new Date(getTime()), FILES_PER_BATCH);
    if (files.length === 0) return;
    for (const { key, blobId, thumbnailBlobId } of files) {
      // The row is deleted last, so that an interrupted run leaves no blob that the next cannot find.
      await blobs.deleteBlob(blobId);
      if (thumbnailBlobId) await blobs.deleteBlob(thumbnailBlobId);
      await account.deleteMedia(key);
    }
  }
}
