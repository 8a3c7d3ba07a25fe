import type { PostContent } from '@pawmanac/core/community/post';
import { and, asc, desc, eq, getTableColumns, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { StoredPost } from '../../community/stores/postStore';
import { matchesAny, type Connection } from '../../db/connection';
import { users } from '../../db/schema/auth';
import { postMedia, postReports, posts, suspensions } from '../../db/schema/community';
import type { PageRange } from '../paging';

interface ModeratedPost extends StoredPost {
  authorName: string;
  mediaKeys: string[];
  reports: (typeof postReports.$inferSelect)[];
  /** The distinct contents that were reported and have been edited since. */
  reportedVersions: PostContent[];
}

function listReportedVersions(reports: ModeratedPost['reports']): PostContent[] {
  const contents = reports.flatMap(({ reportedContent }) => reportedContent ?? []);
  return [...new Map(contents.map((content) => [JSON.stringify(content), content])).values()];
}

export interface ModerationStore {
  /** Posts with an open report: the hidden ones first, then from the oldest. */
  listReportedPosts(range: PageRange): Promise<ModeratedPost[]>;
  listRemovedPosts(range: PageRange): Promise<ModeratedPost[]>;
  /** True for an image that a post had when a report that is still open was made. */
  isReportedImage(key: string): Promise<boolean>;
  closeReports(postId: string): Promise<void>;
  insertSuspension(userId: string, createdAt: Date): Promise<void>;
  deleteSuspension(userId: string): Promise<void>;
  listSuspensions(range: PageRange): Promise<{ userId: string; displayName: string; createdAt: Date }[]>;
}

export function createModerationStore(connection: Connection): ModerationStore {
  async function listPosts(
    condition: SQL,
    order: SQL[],
    { offset, limit }: PageRange,
  ): Promise<ModeratedPost[]> {
    const rows = await connection
      .select({ ...getTableColumns(posts), authorName: users.displayName })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .where(condition)
      .orderBy(...order)
      .offset(offset)
      .limit(limit);
    const postIds = rows.map(({ id }) => id);
    const images = await connection
      .select()
      .from(postMedia)
      .where(matchesAny(postMedia.postId, postIds))
      .orderBy(postMedia.sortIndex);
    const reports = await connection
      .select()
      .from(postReports)
      .where(and(matchesAny(postReports.postId, postIds), postReports.isOpen))
      .orderBy(postReports.createdAt);
    return rows.map((post) => {
      const openReports = reports.filter(({ postId }) => postId === post.id);
      return {
        ...post,
        mediaKeys: images.filter(({ postId }) => postId === post.id).map(({ key }) => key),
        reports: openReports,
        reportedVersions: listReportedVersions(openReports),
      };
    });
  }

  return {
    listReportedPosts(range) {
      const reportedIds = connection
        .select({ id: postReports.postId })
        .from(postReports)
        .where(eq(postReports.isOpen, true));
      return listPosts(inArray(posts.id, reportedIds), [desc(posts.hidden), asc(posts.createdAt)], range);
    },
    listRemovedPosts: (range) => listPosts(isNotNull(posts.removedAt), [desc(posts.removedAt)], range),
    async isReportedImage(key) {
      const hasKey = sql`${postReports.reportedContent} -> 'mediaKeys' ? ${key}`;
      return (await connection.$count(postReports, and(postReports.isOpen, hasKey))) > 0;
    },
    async closeReports(postId) {
      await connection
        .update(postReports)
        .set({ isOpen: false, reportedContent: null })
        .where(eq(postReports.postId, postId));
    },
    async insertSuspension(userId, createdAt) {
      await connection.insert(suspensions).values({ userId, createdAt }).onConflictDoNothing();
    },
    async deleteSuspension(userId) {
      await connection.delete(suspensions).where(eq(suspensions.userId, userId));
    },
    listSuspensions: ({ offset, limit }) =>
      connection
        .select({ ...getTableColumns(suspensions), displayName: users.displayName })
        .from(suspensions)
        .innerJoin(users, eq(users.id, suspensions.userId))
        .orderBy(desc(suspensions.createdAt))
        .offset(offset)
        .limit(limit),
  };
}
