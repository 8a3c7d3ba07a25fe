import { and, eq, isNull, sql, sum } from 'drizzle-orm';
import { getOnlyRow, matchesAny, type Connection } from '../db/connection';
import { media, mediaReferences } from '../db/schema/media';
import { members } from '../db/schema/sync';

export type StoredMedia = typeof media.$inferSelect;

interface RowReferences {
  space: string;
  rowId: string;
  keys: readonly string[];
}

export interface MediaStore {
  findMedia(key: string): Promise<StoredMedia | undefined>;
  /** Returns false if the key already exists. */
  insertMedia(file: StoredMedia): Promise<boolean>;
  sumUploadedBytes(uploaderId: string): Promise<number>;
  replaceReferences(rows: readonly RowReferences[]): Promise<void>;
  /** The subset of `keys` that a space the user belongs to refers to. */
  listKeysVisibleTo(userId: string, keys: readonly string[]): Promise<string[]>;
}

export function createMediaStore(connection: Connection): MediaStore {
  return {
    async findMedia(key) {
      const [file] = await connection.select().from(media).where(eq(media.key, key));
      return file;
    },
    async insertMedia(file) {
      const inserted = await connection.insert(media).values(file).onConflictDoNothing().returning();
      return inserted.length > 0;
    },
    async sumUploadedBytes(uploaderId) {
      const rows = await connection
        .select({ total: sum(media.byteCount) })
        .from(media)
        .where(eq(media.uploaderId, uploaderId));
      return Number(getOnlyRow(rows).total);
    },
    async replaceReferences(rows) {
      const incoming = sql`jsonb_to_recordset(${JSON.stringify(rows)}) as incoming(space uuid, "rowId" uuid, keys text[])`;
      await connection.execute(
        sql`delete from ${mediaReferences} where (space, row_id) in (select space, "rowId" from ${incoming})`,
      );
      await connection.execute(sql`
        insert into ${mediaReferences} (key, space, row_id)
        select unnest(keys), space, "rowId" from ${incoming} on conflict do nothing`);
    },
    async listKeysVisibleTo(userId, keys) {
      const rows = await connection
        .selectDistinct({ key: mediaReferences.key })
        .from(mediaReferences)
        .innerJoin(members, eq(members.space, mediaReferences.space))
        .where(
          and(matchesAny(mediaReferences.key, keys), eq(members.userId, userId), isNull(members.leftAt)),
        );
      return rows.map(({ key }) => key);
    },
  };
}
