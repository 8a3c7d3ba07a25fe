import { Readable } from 'node:stream';
import { and, eq, sql } from 'drizzle-orm';
import type { PostgresDatabase } from '../db/postgres';
import { blobChunks } from '../db/schema/media';
import type { BlobStore, ByteRange } from './blobStore';

/** Part of the stored format: a chunk's offset is its index times this size. */
const CHUNK_BYTES = 512 * 1024;
/** A chunk is read as rows of this size. For one large row, pg allocates many times its size outside the heap. */
const SLICE_BYTES = 32 * 1024;

export function createPostgresBlobStore({ connection, runTransaction }: PostgresDatabase): BlobStore {
  async function* readChunks(blobId: string, { start, end }: ByteRange): AsyncGenerator<Buffer> {
    for (let chunkIndex = Math.floor(start / CHUNK_BYTES); chunkIndex * CHUNK_BYTES <= end; chunkIndex++) {
      // SQL counts bytes from 1.
      const first = Math.max(0, start - chunkIndex * CHUNK_BYTES) + 1;
      const last = Math.min(CHUNK_BYTES, end - chunkIndex * CHUNK_BYTES + 1);
      const slices = await connection
        .select({
          bytes: sql<Buffer>`substr(${blobChunks.bytes}, slice_start, least(${SLICE_BYTES}, ${last} - slice_start + 1))`,
        })
        .from(blobChunks)
        .crossJoin(sql`generate_series(${first}::integer, ${last}, ${SLICE_BYTES}) as slice_start`)
        .where(and(eq(blobChunks.blobId, blobId), eq(blobChunks.chunkIndex, chunkIndex)))
        .orderBy(sql`slice_start`);
      if (slices.length === 0) throw new Error(`blob ${blobId} has no chunk ${chunkIndex}`);
      for (const { bytes } of slices) yield bytes;
    }
  }

  return {
    putBlob: (blobId, content) =>
      runTransaction(async (transaction) => {
        for (let offset = 0; offset < content.size; offset += CHUNK_BYTES) {
          const bytes = Buffer.from(await content.slice(offset, offset + CHUNK_BYTES).arrayBuffer());
          await transaction.insert(blobChunks).values({ blobId, chunkIndex: offset / CHUNK_BYTES, bytes });
        }
      }),
    readBlob: (blobId, range) =>
      Promise.resolve(Readable.from(readChunks(blobId, range), { objectMode: false })),
    async deleteBlob(blobId) {
      await connection.delete(blobChunks).where(eq(blobChunks.blobId, blobId));
    },
  };
}
