import { Readable } from 'node:stream';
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

export interface ByteSource {
  byteCount: number;
  /** `end` is exclusive. A damaged file can ask for bytes past `byteCount`, which are left out. */
  readRange(start: number, end: number): AsyncIterable<Buffer>;
}

/** Carries a failure of the source through yauzl, so that it is not taken for a damaged file. */
class SourceError extends Error {}

async function* readSourceRange(source: ByteSource, start: number, end: number): AsyncGenerator<Buffer> {
  try {
    yield* source.readRange(start, end);
  } catch (cause) {
    throw new SourceError(`reading bytes ${start} to ${end} failed`, { cause });
  }
}

class SourceReader extends yauzl.RandomAccessReader {
  constructor(private readonly source: ByteSource) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(readSourceRange(this.source, start, end), { objectMode: false });
  }
}

const openZip = promisify<SourceReader, number, Options, ZipFile>(yauzl.fromRandomAccessReader);

export function createDamageError(reason: string): AppError {
  return new AppError(
    'unsupported_media',
    `archive: damaged, truncated or not a Pawmanac archive (${reason})`,
  );
}

function rethrowZipError(error: unknown): never {
  if (error instanceof SourceError) throw error.cause;
  throw error instanceof Error ? createDamageError(error.message) : error;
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

/** Opens the ZIP file for the duration of `run`. */
export async function readZip<Result>(
  source: ByteSource,
  run: (files: ZippedFile[]) => Promise<Result>,
): Promise<Result> {
  const options = { lazyEntries: true, autoClose: false };
  const zip = await openZip(new SourceReader(source), source.byteCount, options).catch(rethrowZipError);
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
