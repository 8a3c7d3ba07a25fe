import { createHmac, timingSafeEqual } from 'node:crypto';
import { AppError } from '@pawmanac/core/errors';

export interface CursorEntry {
  /** The last version delivered. */
  version: number;
  /** The tag of the space's latest commit at that time. */
  tag: number;
  isOwner: boolean;
}

/** By space id. */
export type Cursor = Map<string, CursorEntry>;

// Binary, so that the cursor of an account with 200 pets fits an 8 kB request line.
const SIGNATURE_BYTES = 16;
const VERSION_OFFSET = 16;
const TAG_OFFSET = 20;
const TAG_BYTES = 6;
const OWNER_OFFSET = TAG_OFFSET + TAG_BYTES;
const ENTRY_BYTES = OWNER_OFFSET + 1;

function signEntries(entries: Buffer, signingKey: string): Buffer {
  return createHmac('sha256', signingKey).update(entries).digest().subarray(0, SIGNATURE_BYTES);
}

export function encodeCursor(cursor: Cursor, signingKey: string): string {
  const entries = Buffer.concat(
    [...cursor].map(([spaceId, { version, tag, isOwner }]) => {
      const entry = Buffer.alloc(ENTRY_BYTES);
      entry.write(spaceId.replaceAll('-', ''), 'hex');
      entry.writeUInt32BE(version, VERSION_OFFSET);
      entry.writeUIntBE(tag, TAG_OFFSET, TAG_BYTES);
      entry.writeUInt8(Number(isOwner), OWNER_OFFSET);
      return entry;
    }),
  );
  return Buffer.concat([signEntries(entries, signingKey), entries]).toString('base64url');
}

/** Checks the format, not the signature. The empty string is the empty cursor. */
export function decodeCursor(encoded: string): Cursor {
  const cursor: Cursor = new Map();
  if (encoded === '') return cursor;
  const bytes = Buffer.from(encoded, 'base64url');
  if (bytes.length % ENTRY_BYTES !== SIGNATURE_BYTES || bytes.toString('base64url') !== encoded)
    throw new AppError('invalid', 'since: not a cursor returned by GET /sync');
  for (let offset = SIGNATURE_BYTES; offset < bytes.length; offset += ENTRY_BYTES) {
    const spaceId = bytes
      .toString('hex', offset, offset + VERSION_OFFSET)
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    cursor.set(spaceId, {
      version: bytes.readUInt32BE(offset + VERSION_OFFSET),
      tag: bytes.readUIntBE(offset + TAG_OFFSET, TAG_BYTES),
      isOwner: bytes.readUInt8(offset + OWNER_OFFSET) === 1,
    });
  }
  return cursor;
}

export function isCursorSigned(encoded: string, signingKey: string): boolean {
  const bytes = Buffer.from(encoded, 'base64url');
  return (
    bytes.length >= SIGNATURE_BYTES &&
    timingSafeEqual(
      bytes.subarray(0, SIGNATURE_BYTES),
      signEntries(bytes.subarray(SIGNATURE_BYTES), signingKey),
    )
  );
}
