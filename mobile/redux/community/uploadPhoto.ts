import type { Attachment } from '@pawmanac/core/media/keys';
import { uploadMedia } from '@/services/api/sync';
import type { Session } from '../session';

/** Makes sure that the server has a photo that is about to be posted. Uploading one twice is harmless. */
export async function uploadPhoto(
  { api, mediaFiles, store }: Session,
  { key, localUri }: Attachment,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const uploadKeptFile = async (): Promise<void> =>
    uploadMedia(api, key, await mediaFiles.readUploadPart(key), onProgress);

  if (localUri) {
    await mediaFiles.keepFile(key, localUri);
    await uploadKeptFile().finally(() => mediaFiles.releaseFile(key));
  } else if (store.getState().queue.uploads.some((upload) => upload.key === key && !upload.isUploaded)) {
    // A diary photo that is still in the write queue, which goes on owning its file.
    await uploadKeptFile();
  }
}
