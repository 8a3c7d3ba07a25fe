import type { BlockedUser, PostContent } from '@pawmanac/core/community/post';
import { and, eq, isNull, not } from 'drizzle-orm';
import type { Connection } from '../../db/connection';
import { users } from '../../db/schema/auth';
import { blocks, guidelineAcceptances, postReports, suspensions } from '../../db/schema/community';

export interface SafetyStore {
  /** Does nothing if this reporter has ever reported this post. */
  insertReport(report: Omit<typeof postReports.$inferSelect, 'isOpen' | 'reportedContent'>): Promise<void>;
  countOpenReports(postId: string): Promise<number>;
  /** Stores `content` with the post's open reports that have none yet. */
  keepReportedContent(postId: string, content: PostContent): Promise<void>;
  deleteClosedReports(postId: string): Promise<void>;
  setBlock(blockerId: string, blockedId: string, isBlocked: boolean): Promise<void>;
  listBlockedUsers(blockerId: string): Promise<BlockedUser[]>;
  /** Keeps the time of the first acceptance. */
  insertGuidelineAcceptance(userId: string, createdAt: Date): Promise<void>;
  hasAcceptedGuidelines(userId: string): Promise<boolean>;
  isSuspended(userId: string): Promise<boolean>;
}

export function createSafetyStore(connection: Connection): SafetyStore {
  return {
    async insertReport(report) {
      await connection.insert(postReports).values(report).onConflictDoNothing();
    },
    countOpenReports: (postId) =>
      connection.$count(postReports, and(eq(postReports.postId, postId), postReports.isOpen)),
    async keepReportedContent(postId, reportedContent) {
      await connection
        .update(postReports)
        .set({ reportedContent })
        .where(and(eq(postReports.postId, postId), postReports.isOpen, isNull(postReports.reportedContent)));
    },
    async deleteClosedReports(postId) {
      await connection
        .delete(postReports)
        .where(and(eq(postReports.postId, postId), not(postReports.isOpen)));
    },
    async setBlock(blockerId, blockedId, isBlocked) {
      if (isBlocked) await connection.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
      else
        await connection
          .delete(blocks)
          .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    },
    listBlockedUsers: (blockerId) =>
      connection
        .select({ userId: users.id, displayName: users.displayName })
        .from(blocks)
        .innerJoin(users, eq(users.id, blocks.blockedId))
        .where(eq(blocks.blockerId, blockerId))
        .orderBy(users.displayName),
    async insertGuidelineAcceptance(userId, createdAt) {
      await connection.insert(guidelineAcceptances).values({ userId, createdAt }).onConflictDoNothing();
    },
    hasAcceptedGuidelines: async (userId) =>
      (await connection.$count(guidelineAcceptances, eq(guidelineAcceptances.userId, userId))) > 0,
    isSuspended: async (userId) => (await connection.$count(suspensions, eq(suspensions.userId, userId))) > 0,
  };
}
