import { isUploadedBy } from '@pawmanac/core/media/keys';
import type { Stores } from '../db/stores';

export async function canReadMedia(stores: Stores, userId: string, key: string): Promise<boolean> {
  return isUploadedBy(key, userId) || (await stores.media.listKeysVisibleTo(userId, [key])).length > 0;
}
