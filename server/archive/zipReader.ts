import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import { AppError } from '@pawmanac/core/errors';
import { sumValues } from '@pawmanac/core/numbers/arithmetic';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

export interface ZippedFile {
  path: string;
  byteCount: number;
  /** Throws at the end if the content does not match its checksum. */
  readChunks(): AsyncGenerator<Buffer>;
}

const openZip = promisify<string, Options, ZipFile>(yauzl.open);

export function createDamageError(reason: string): AppError {
  return new AppError(
    'unsupported_media',
    `archive: damaged, truncated or not a Pawmanac archive (${reason})`,
  );
}

/** A failed system call is the server's fault; any other failure comes from the file's content. */
function rethrowZipError(error: unknown): never {
  throw error instanceof Error && !('syscall' in error) ? createDamageError(error.message) : error;
}

function listEntries(zip: ZipFile): Promise<Entry[]> {
  return new Promise((resolve, reject) => {
    const entries: Entry[] = [];
    zip.on('error', reject).on('end', () => resolve(entries));
    zip.on('entry', (entry: Entry) => {
      entries.push(entry);
      zip.readEntry();
    });
    zip.readEntry();
  });
}

/** yauzl checks each entry's declared size, but not its checksum. */
async function* readChunks(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  try {
    const stream = await promisify<Entry, Readable>(zip.openReadStream.bind(zip))(entry);
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    rethrowZipError(error);
  }
  if (checksum !== entry.crc32) throw createDamageError(`checksum mismatch in ${entry.fileName}`);
}

/** Opens the ZIP file at `zipPath` for the duration of `run`. */
export async function readZip<Result>(
  zipPath: string,
  run: (files: ZippedFile[]) => Promise<Result>,
): Promise<Result> {
  const zip = await openZip(zipPath, { lazyEntries: true, autoClose: false }).catch(rethrowZipError);
  try {
    if (zip.entryCount > ARCHIVE_LIMITS.fileCount)
      throw new AppError('too_large', `archive: limited to ${ARCHIVE_LIMITS.fileCount} files`);
    const entries = await listEntries(zip).catch(rethrowZipError);
    if (sumValues(entries.map((entry) => entry.uncompressedSize)) > ARCHIVE_LIMITS.totalBytes)
      throw new AppError('too_large', `archive: limited to ${ARCHIVE_LIMITS.totalBytes} unpacked bytes`);
    return await run(
      entries.map((entry) => ({
        path: entry.fileName,
        byteCount: entry.uncompressedSize,
        readChunks: () => readChunks(zip, entry),
      })),
    );
  } finally {
    zip.close();
  }
}
