import { isJsonEqual, listUnique } from '@pawmanac/core/collections';
import type { Post } from '@pawmanac/core/community/post';
import { newPostSchema, type PostEdit } from '@pawmanac/core/community/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import type { ServerContext } from '../context';
import { lockOwnPost } from './authorActions';
import { copyImage, deriveCopyKey } from './copyImage';
import { getVisiblePost } from './readPosts';
import { assertNotSuspended, enforcePostLimit } from './safety';
import { listIndexTerms } from './searchTerms';

/** Leaves `hidden` and the open reports as they are. An edit that changes nothing is not marked. */
export async function editPost(
  context: ServerContext,
  authorId: string,
  postId: string,
  edit: PostEdit,
): Promise<Post> {
  const { database } = context;
  await lockOwnPost(database.stores, authorId, postId);
  await assertNotSuspended(database.stores, authorId);
  const post = await getVisiblePost(database.stores, authorId, postId);
  const { text, mediaKeys: requestedKeys } = parseInput(newPostSchema, { ...post, ...edit });
  await enforcePostLimit(context, authorId);

  const mediaKeys: string[] = [];
  for (const [index, key] of requestedKeys.entries()) {
    const copyKey = post.mediaKeys.includes(key) ? key : deriveCopyKey(authorId, postId, index, key);
    if (copyKey !== key) await copyImage(context, authorId, key, copyKey);
    mediaKeys.push(copyKey);
  }
  const content = { text, mediaKeys: listUnique(mediaKeys) };

  return database.transaction(async (stores) => {
    await lockOwnPost(stores, authorId, postId);
    // Read again under the lock, so that each open report keeps the content that it was made about.
    const current = await getVisiblePost(stores, authorId, postId);
    const currentContent = { text: current.text, mediaKeys: current.mediaKeys };
    if (isJsonEqual(content, currentContent)) return current;
    await stores.community.keepReportedContent(postId, currentContent);
    // A review covered the old content only, so its reporters may report the new one.
    await stores.community.deleteClosedReports(postId);
    await stores.community.replacePostContent(postId, {
      ...content,
      indexTerms: post.kind === 'question' ? listIndexTerms(text) : [],
      editedAt: new Date(context.getTime()),
    });
    return getVisiblePost(stores, authorId, postId);
  });
}
