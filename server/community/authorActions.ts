import { AppError } from '@pawmanac/core/errors';
import type { Database, Stores } from '../db/stores';
import { getVisiblePost } from './readPosts';
import type { StoredPost } from './stores/postStore';

/** Throws `forbidden` for another user's visible post, and `not_found` for any other that is not the user's. */
export async function lockOwnPost(stores: Stores, userId: string, postId: string): Promise<StoredPost> {
  const post = await stores.community.lockPost(postId);
  if (post?.authorId === userId && !post.removedAt) return post;
  await getVisiblePost(stores, userId, postId);
  throw new AppError('forbidden', `only the author may change post ${postId}`);
}

/** A null `deletedAt` undoes the deletion. A hidden post stays hidden. */
export function setPostDeletion(
  database: Database,
  userId: string,
  postId: string,
  deletedAt: Date | null,
): Promise<void> {
  return database.transaction(async (stores) => {
    await lockOwnPost(stores, userId, postId);
    await stores.community.updatePost(postId, { deletedAt });
  });
}

export function acceptAnswer(
  database: Database,
  userId: string,
  questionId: string,
  answerId: string | null,
): Promise<void> {
  return database.transaction(async (stores) => {
    await lockOwnPost(stores, userId, questionId);
    if (answerId && (await getVisiblePost(stores, userId, answerId)).parentId !== questionId)
      throw new AppError('invalid', `answerId: not an answer to question ${questionId}`);
    await stores.community.setAcceptedAnswer(questionId, answerId);
  });
}

export function markAnswersSeen(
  database: Database,
  userId: string,
  questionId: string,
  answerIds: readonly string[],
): Promise<void> {
  return database.transaction(async (stores) => {
    await lockOwnPost(stores, userId, questionId);
    await stores.community.markAnswersSeen(questionId, answerIds);
  });
}
