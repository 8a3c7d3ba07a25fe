import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import { arrayOverlaps, asc, desc, eq, inArray, or, sql } from 'drizzle-orm';
import type { Connection } from '../db/connection';
import { drugMisses, drugs } from '../db/schema/drugs';

export interface DrugMiss {
  /** The result of `getMissKey`. */
  code: string;
  /** The unverified name and maker inside the code, or empty. */
  description: string;
  missCount: number;
  lastMissedAt: Date;
}

export interface DrugStore {
  /** The drugs that have one of `keys` as a code or as their approval number, ordered by id. */
  listDrugsByKeys(keys: string[]): Promise<CatalogItem<'drugs'>[]>;
  /** Keeps the first `description`. */
  incrementMiss(miss: Omit<DrugMiss, 'missCount'>): Promise<void>;
  /** Most frequent first, then most recent. */
  listMisses(limit: number): Promise<DrugMiss[]>;
  deleteMiss(code: string): Promise<void>;
}

export function createDrugStore(connection: Connection): DrugStore {
  return {
    listDrugsByKeys: (keys) =>
      connection
        .select()
        .from(drugs)
        .where(or(arrayOverlaps(drugs.codes, keys), inArray(drugs.approvalNo, keys)))
        .orderBy(asc(drugs.id)),
    async incrementMiss(miss) {
      await connection
        .insert(drugMisses)
        .values({ ...miss, missCount: 1 })
        .onConflictDoUpdate({
          target: drugMisses.code,
          set: { missCount: sql`${drugMisses.missCount} + 1`, lastMissedAt: miss.lastMissedAt },
        });
    },
    listMisses: (limit) =>
      connection
        .select()
        .from(drugMisses)
        .orderBy(desc(drugMisses.missCount), desc(drugMisses.lastMissedAt))
        .limit(limit),
    async deleteMiss(code) {
      await connection.delete(drugMisses).where(eq(drugMisses.code, code));
    },
  };
}
