import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Connection } from '../db/connection';
import { rateLimits } from '../db/schema/auth';

export interface RateLimitStore {
  /** Atomically counts a hit and returns the window's total. An expired window restarts with `expiresAt`. */
  incrementHits(keyHash: string, now: Date, expiresAt: Date): Promise<number>;
  decrementHits(keyHash: string): Promise<void>;
}

export function createRateLimitStore(connection: Connection): RateLimitStore {
  return {
    async incrementHits(keyHash, now, expiresAt) {
      const isExpired = sql`${rateLimits.expiresAt} <= ${now}`;
      const rows = await connection
        .insert(rateLimits)
        .values({ keyHash, hitCount: 1, expiresAt })
        .onConflictDoUpdate({
          target: rateLimits.keyHash,
          set: {
            hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
          },
        })
        .returning();
      return getOnlyRow(rows).hitCount;
    },
    async decrementHits(keyHash) {
      await connection
        .update(rateLimits)
        .set({ hitCount: sql`greatest(${rateLimits.hitCount} - 1, 0)` })
        .where(eq(rateLimits.keyHash, keyHash));
    },
  };
}
