import { isUploadedBy } from '@pawmanac/core/media/keys';
import { findVisiblePost } from '../community/readPosts';
import type { Stores } from '../db/stores';

/** True for the user's own uploads and for the files of the spaces that they belong to. */
export async function canReadDiaryMedia(stores: Stores, userId: string, key: string): Promise<boolean> {
  return isUploadedBy(key, userId) || (await stores.media.listKeysVisibleTo(userId, [key])).length > 0;
}

async function canReadPostMedia(stores: Stores, userId: string, key: string): Promise<boolean> {
  const postId = await stores.community.findPostIdByMediaKey(key);
  return postId !== undefined && (await findVisiblePost(stores, userId, postId)) !== undefined;
}

export async function canReadMedia(stores: Stores, userId: string, key: string): Promise<boolean> {
  return (await canReadDiaryMedia(stores, userId, key)) || canReadPostMedia(stores, userId, key);
}
