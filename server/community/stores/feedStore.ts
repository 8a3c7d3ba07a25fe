import type { Post, PostKind } from '@pawmanac/core/community/post';
import {
  and,
  asc,
  count,
  desc,
  eq,
  exists,
  gt,
  isNull,
  lt,
  ne,
  not,
  notExists,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Connection } from '../../db/connection';
import { users } from '../../db/schema/auth';
import {
  blocks,
  postLikes,
  postMedia,
  postReports,
  posts,
  questionTerms,
  suspensions,
} from '../../db/schema/community';

export interface PostCriteria {
  id?: string;
  kind?: PostKind;
  parentId?: string;
  authorId?: string;
  isUnanswered?: boolean;
  /** Made by `searchTerms.ts`, so they hold no quote or backslash. */
  queryTerms?: readonly string[];
  /** Leaves out the matches of `queryTerms` that match all of these too. */
  excludedTerms?: readonly string[];
  afterSequence?: number;
  isOldestFirst?: boolean;
  limit: number;
}

export interface FeedStore {
  /** The posts that match `criteria` and that the viewer may see. An answer's question is not checked. */
  listPosts(viewerId: string, criteria: PostCriteria): Promise<{ post: Post; sequence: number }[]>;
  countNewAnswers(askerId: string): Promise<number>;
}

const subquery = new QueryBuilder({ casing: 'snake_case' });
const answers = alias(posts, 'answers');

function buildVisibilityCondition(post: typeof posts | typeof answers, viewerId: string): SQL | undefined {
  const reportedIds = subquery
    .select({ id: postReports.postId })
    .from(postReports)
    .where(eq(postReports.reporterId, viewerId));
  const blockedIds = subquery
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, viewerId));
  const blockerIds = subquery
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(eq(blocks.blockedId, viewerId));
  const suspendedIds = subquery.select({ id: suspensions.userId }).from(suspensions);
  return and(
    isNull(post.deletedAt),
    isNull(post.removedAt),
    or(
      eq(post.authorId, viewerId),
      and(
        not(post.hidden),
        notInArray(post.id, reportedIds),
        notInArray(post.authorId, blockedIds.unionAll(blockerIds).unionAll(suspendedIds)),
      ),
    ),
  );
}

function buildAnswerCondition(viewerId: string): SQL | undefined {
  return and(eq(answers.parentId, posts.id), buildVisibilityCondition(answers, viewerId));
}

function buildNewAnswerCondition(viewerId: string): SQL | undefined {
  return and(
    buildAnswerCondition(viewerId),
    eq(posts.authorId, viewerId),
    ne(answers.authorId, viewerId),
    not(answers.isSeenByAsker),
  );
}

function buildPrefixQuery(terms: readonly string[]): string {
  return terms.map((term) => `'${term}':*`).join(' & ');
}

function buildSearchCondition(queryTerms: readonly string[], excludedTerms?: readonly string[]): SQL {
  const exclusion = excludedTerms ? ` & !(${buildPrefixQuery(excludedTerms)})` : '';
  const prefixQuery = buildPrefixQuery(queryTerms) + exclusion;
  const matches = subquery
    .select({ sequence: questionTerms.postSequence })
    .from(questionTerms)
    .where(sql`${questionTerms.terms} @@ ${prefixQuery}::tsquery`);
  // array() runs the search first. With a join, the LIMIT makes the planner walk every question for a rare word.
  return sql`${posts.sequence} = any(array${matches})`;
}

export function createFeedStore(connection: Connection): FeedStore {
  return {
    async listPosts(
      viewerId,
      {
        id,
        kind,
        parentId,
        authorId,
        isUnanswered,
        queryTerms,
        excludedTerms,
        afterSequence,
        isOldestFirst,
        limit,
      },
    ) {
      const isAnswer = buildAnswerCondition(viewerId);
      const selectAnswerIds = (condition: SQL | undefined) =>
        subquery.select({ id: answers.id }).from(answers).where(condition);
      const mediaKeys = subquery
        .select({ key: postMedia.key })
        .from(postMedia)
        .where(eq(postMedia.postId, posts.id))
        .orderBy(postMedia.sortIndex);
      const viewerLike = subquery
        .select()
        .from(postLikes)
        .where(and(eq(postLikes.postId, posts.id), eq(postLikes.userId, viewerId)));
      const isPast = isOldestFirst ? gt : lt;
      const rows = await connection
        .select({
          sequence: posts.sequence,
          id: posts.id,
          authorId: posts.authorId,
          authorName: users.displayName,
          kind: posts.kind,
          parentId: posts.parentId,
          text: posts.text,
          mediaKeys: sql<string[]>`array${mediaKeys}`,
          hidden: posts.hidden,
          createdAt: posts.createdAt,
          editedAt: posts.editedAt,
          likeCount: connection.$count(postLikes, eq(postLikes.postId, posts.id)),
          isLiked: exists(viewerLike).mapWith(Boolean),
          answerCount: sql<number>`cardinality(array${selectAnswerIds(isAnswer)})`,
          acceptedAnswerId: sql<string | null>`${selectAnswerIds(and(isAnswer, answers.isAccepted))}`,
          newAnswerIds: sql<string[]>`array${selectAnswerIds(buildNewAnswerCondition(viewerId))}`,
        })
        .from(posts)
        .innerJoin(users, eq(users.id, posts.authorId))
        .where(
          and(
            buildVisibilityCondition(posts, viewerId),
            id ? eq(posts.id, id) : undefined,
            kind ? eq(posts.kind, kind) : undefined,
            parentId ? eq(posts.parentId, parentId) : undefined,
            authorId ? eq(posts.authorId, authorId) : undefined,
            isUnanswered ? notExists(selectAnswerIds(isAnswer)) : undefined,
            queryTerms ? buildSearchCondition(queryTerms, excludedTerms) : undefined,
            afterSequence ? isPast(posts.sequence, afterSequence) : undefined,
          ),
        )
        .orderBy(isOldestFirst ? asc(posts.sequence) : desc(posts.sequence))
        .limit(limit);
      return rows.map(({ sequence, createdAt, editedAt, ...fields }) => ({
        sequence,
        post: { ...fields, createdAt: createdAt.toISOString(), editedAt: editedAt?.toISOString() ?? null },
      }));
    },
    async countNewAnswers(askerId) {
      const rows = await connection
        .select({ answerCount: count() })
        .from(posts)
        .innerJoin(answers, buildNewAnswerCondition(askerId))
        .where(and(eq(posts.kind, 'question'), buildVisibilityCondition(posts, askerId)));
      return getOnlyRow(rows).answerCount;
    },
  };
}
