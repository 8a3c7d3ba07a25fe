import { Readable } from 'node:stream';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../db/connection';
import type { PostgresDatabase } from '../db/postgres';
import { blobChunks } from '../db/schema/media';
import type { BlobStore, ByteRange } from './blobStore';

/** Part of the stored format: a chunk's offset is its index times this size. */
const CHUNK_BYTES = 512 * 1024;

export function createPostgresBlobStore({ connection, runTransaction }: PostgresDatabase): BlobStore {
  async function* readChunks(blobId: string, { start, end }: ByteRange): AsyncGenerator<Buffer> {
    for (let chunkIndex = Math.floor(start / CHUNK_BYTES); chunkIndex * CHUNK_BYTES <= end; chunkIndex++) {
      const rows = await connection
        .select({ bytes: blobChunks.bytes })
        .from(blobChunks)
        .where(and(eq(blobChunks.blobId, blobId), eq(blobChunks.chunkIndex, chunkIndex)));
      const offset = chunkIndex * CHUNK_BYTES;
      yield getOnlyRow(rows).bytes.subarray(Math.max(0, start - offset), end - offset + 1);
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
