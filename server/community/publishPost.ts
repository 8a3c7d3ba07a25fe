import { randomUUID } from 'node:crypto';
import { isJsonEqual } from '@pawmanac/core/collections';
import type { Post } from '@pawmanac/core/community/post';
import type { NewPost } from '@pawmanac/core/community/schemas';
import { AppError } from '@pawmanac/core/errors';
import type { ServerContext } from '../context';
import { copyImage, deriveCopyKey } from './copyImage';
import { findVisiblePost, getVisiblePost } from './readPosts';
import { assertNotSuspended, enforcePostLimit } from './safety';
import { listIndexTerms } from './searchTerms';

/** Repeating a request returns the same post. The same `id` with other content is a `conflict`. */
export async function publishPost(
  context: ServerContext,
  authorId: string,
  { id = randomUUID(), kind, parentId, text, mediaKeys: sourceKeys }: NewPost,
): Promise<Post> {
  const { stores } = context.database;
  const images = sourceKeys.map((sourceKey, index) => ({
    sourceKey,
    copyKey: deriveCopyKey(authorId, id, index, sourceKey),
  }));
  const content = { id, authorId, kind, parentId, text, mediaKeys: images.map(({ copyKey }) => copyKey) };

  if (!(await findVisiblePost(stores, authorId, id))) {
    await assertNotSuspended(stores, authorId);
    if (parentId && (await getVisiblePost(stores, authorId, parentId)).kind !== 'question')
      throw new AppError('invalid', 'parentId: must be the id of a question');
    await enforcePostLimit(context, authorId);
    for (const { sourceKey, copyKey } of images) await copyImage(context, authorId, sourceKey, copyKey);
    const indexTerms = kind === 'question' ? listIndexTerms(text) : [];
    await context.database.transaction(({ community }) =>
      community.insertPost({ ...content, indexTerms, createdAt: new Date(context.getTime()) }),
    );
  }

  const post = await findVisiblePost(stores, authorId, id);
  if (!post || !isJsonEqual(post, { ...post, ...content }))
    throw new AppError('conflict', 'id: a different post has this id');
  return post;
}
