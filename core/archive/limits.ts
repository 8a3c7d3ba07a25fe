import { HOUR_MS, LIMITS, MEGABYTE } from '../limits';

export const ARCHIVE_LIMITS = {
  /** An account's media, plus room for its entries. Applies to the file and to its unpacked content. */
  totalBytes: LIMITS.accountMediaBytes + 1024 * MEGABYTE,
  jsonFileBytes: 8 * MEGABYTE,
  fileCount: 100_000,
  entryCount: 1_000_000,
  transfersPerHour: 20,
  /** How long an uploaded archive waits for its import. */
  uploadLifetimeMs: HOUR_MS,
} as const;
