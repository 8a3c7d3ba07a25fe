import type { PostContent } from '@pawmanac/core/community/post';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import { getOnlyRow, matchesAny, type Connection } from '../../db/connection';
import { postLikes, postMedia, posts, questionTerms } from '../../db/schema/community';

export type StoredPost = typeof posts.$inferSelect;

interface IndexedContent extends PostContent {
  indexTerms: readonly string[];
}

type PostInsert = IndexedContent & Pick<StoredPost, 'id' | 'authorId' | 'kind' | 'parentId' | 'createdAt'>;

type PostChanges = Partial<Pick<StoredPost, 'hidden' | 'deletedAt' | 'removedAt'>>;

export interface PostStore {
  /** Does nothing if the id exists. Call it in a transaction. */
  insertPost(post: PostInsert): Promise<void>;
  /** Call it in a transaction that has locked the post. */
  replacePostContent(id: string, content: IndexedContent & { editedAt: Date }): Promise<void>;
  /** Returns the post whatever its state, locked until the transaction ends. */
  lockPost(id: string): Promise<StoredPost | undefined>;
  updatePost(id: string, changes: PostChanges): Promise<void>;
  /** Erases the posts that were deleted or removed before `cutoff`, with their answers. */
  purgePosts(cutoff: Date): Promise<void>;
  findPostIdByMediaKey(key: string): Promise<string | undefined>;
  setLike(postId: string, userId: string, isLiked: boolean): Promise<void>;
  /** Call it in a transaction that has locked the question. */
  setAcceptedAnswer(questionId: string, answerId: string | null): Promise<void>;
  markAnswersSeen(questionId: string, answerIds: readonly string[]): Promise<void>;
}

export function createPostStore(connection: Connection): PostStore {
  async function insertMediaAndTerms(
    { id, sequence }: StoredPost,
    mediaKeys: readonly string[],
    indexTerms: readonly string[],
  ): Promise<void> {
    if (mediaKeys.length > 0)
      await connection
        .insert(postMedia)
        .values(mediaKeys.map((key, sortIndex) => ({ key, postId: id, sortIndex })));
    if (indexTerms.length > 0)
      await connection
        .insert(questionTerms)
        .values({ postSequence: sequence, terms: sql`array_to_tsvector(${sql.param(indexTerms)})` });
  }

  return {
    async insertPost({ mediaKeys, indexTerms, ...post }) {
      const [inserted] = await connection.insert(posts).values(post).onConflictDoNothing().returning();
      if (inserted) await insertMediaAndTerms(inserted, mediaKeys, indexTerms);
    },
    async replacePostContent(id, { mediaKeys, indexTerms, ...changes }) {
      const post = getOnlyRow(
        await connection.update(posts).set(changes).where(eq(posts.id, id)).returning(),
      );
      await connection.delete(postMedia).where(eq(postMedia.postId, id));
      await connection.delete(questionTerms).where(eq(questionTerms.postSequence, post.sequence));
      await insertMediaAndTerms(post, mediaKeys, indexTerms);
    },
    async lockPost(id) {
      const [post] = await connection.select().from(posts).where(eq(posts.id, id)).for('no key update');
      return post;
    },
    async updatePost(id, changes) {
      await connection.update(posts).set(changes).where(eq(posts.id, id));
    },
    async purgePosts(cutoff) {
      await connection.delete(posts).where(or(lt(posts.deletedAt, cutoff), lt(posts.removedAt, cutoff)));
    },
    async findPostIdByMediaKey(key) {
      const [image] = await connection.select().from(postMedia).where(eq(postMedia.key, key));
      return image?.postId;
    },
    async setLike(postId, userId, isLiked) {
      if (isLiked) await connection.insert(postLikes).values({ postId, userId }).onConflictDoNothing();
      else
        await connection
          .delete(postLikes)
          .where(and(eq(postLikes.postId, postId), eq(postLikes.userId, userId)));
    },
    async setAcceptedAnswer(questionId, answerId) {
      await connection
        .update(posts)
        .set({ isAccepted: false })
        .where(and(eq(posts.parentId, questionId), posts.isAccepted));
      if (answerId) await connection.update(posts).set({ isAccepted: true }).where(eq(posts.id, answerId));
    },
    async markAnswersSeen(questionId, answerIds) {
      await connection
        .update(posts)
        .set({ isSeenByAsker: true })
        .where(and(eq(posts.parentId, questionId), matchesAny(posts.id, answerIds)));
    },
  };
}
