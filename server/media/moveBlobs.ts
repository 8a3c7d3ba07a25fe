import { buffer } from 'node:stream/consumers';
import { asc, eq, gt } from 'drizzle-orm';
import type { Connection } from '../db/connection';
import { blobChunks } from '../db/schema/media';
import type { BlobStore } from './blobStore';

async function findNextBlobId(
  connection: Connection,
  afterId: string | undefined,
): Promise<string | undefined> {
  const [chunk] = await connection
    .select({ blobId: blobChunks.blobId })
    .from(blobChunks)
    .where(afterId ? gt(blobChunks.blobId, afterId) : undefined)
    .orderBy(asc(blobChunks.blobId))
    .limit(1);
  return chunk?.blobId;
}

async function moveBlob(connection: Connection, target: BlobStore, blobId: string): Promise<void> {
  const chunks = await connection
    .select({ bytes: blobChunks.bytes })
    .from(blobChunks)
    .where(eq(blobChunks.blobId, blobId))
    .orderBy(asc(blobChunks.chunkIndex));
  // A running server can have deleted the blob meanwhile.
  if (chunks.length === 0) return;
  const content = Buffer.concat(chunks.map(({ bytes }) => bytes));
  await target.putBlob(blobId, new Blob([content]));
  const copy = await buffer(await target.readBlob(blobId, { start: 0, end: content.length - 1 }));
  if (!copy.equals(content)) {
    await target.deleteBlob(blobId);
    throw new Error(`blob ${blobId} reads back from the target store with different content`);
  }
  await connection.delete(blobChunks).where(eq(blobChunks.blobId, blobId));
}

/** Moves every blob from PostgreSQL to `target`, deleting each after reading its copy back. Returns their count. */
export async function moveBlobs(connection: Connection, target: BlobStore): Promise<number> {
  let blobCount = 0;
  let blobId = await findNextBlobId(connection, undefined);
  while (blobId) {
    await moveBlob(connection, target, blobId);
    blobCount += 1;
    blobId = await findNextBlobId(connection, blobId);
  }
  return blobCount;
}
