import { AppError } from '@pawmanac/core/errors';

/** By space id: the last version delivered, and the tag of the space's latest commit at that time. */
export type Cursor = Map<string, { version: number; tag: number }>;

// Binary, so that the cursor of an account with 200 pets fits an 8 kB request line.
const VERSION_OFFSET = 16;
const TAG_OFFSET = 20;
const TAG_BYTES = 6;
const ENTRY_BYTES = TAG_OFFSET + TAG_BYTES;

export function encodeCursor(cursor: Cursor): string {
  const entries = [...cursor].map(([spaceId, { version, tag }]) => {
    const entry = Buffer.alloc(ENTRY_BYTES);
    entry.write(spaceId.replaceAll('-', ''), 'hex');
    entry.writeInt32BE(version, VERSION_OFFSET);
    entry.writeUIntBE(tag, TAG_OFFSET, TAG_BYTES);
    return entry;
  });
  return Buffer.concat(entries).toString('base64url');
}

export function decodeCursor(encoded: string): Cursor {
  const bytes = Buffer.from(encoded, 'base64url');
  if (bytes.length % ENTRY_BYTES !== 0 || bytes.toString('base64url') !== encoded)
    throw new AppError('invalid', 'since: not a cursor returned by GET /sync');
  const cursor: Cursor = new Map();
  for (let offset = 0; offset < bytes.length; offset += ENTRY_BYTES) {
    const spaceId = bytes
      .toString('hex', offset, offset + VERSION_OFFSET)
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    cursor.set(spaceId, {
      version: bytes.readInt32BE(offset + VERSION_OFFSET),
      tag: bytes.readUIntBE(offset + TAG_OFFSET, TAG_BYTES),
    });
  }
  return cursor;
}
