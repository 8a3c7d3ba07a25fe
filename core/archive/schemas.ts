import { z } from 'zod';
import { idField, instantField } from '../entities/fields';
import { LIMITS } from '../limits';

export const ARCHIVE_FORMAT = 'pawmanac-archive';
/** Increase this when an earlier server could misread an archive. Every earlier version must still open. */
export const ARCHIVE_VERSION = 1;

/** The part of the manifest that is the same in every version. */
export const manifestHeaderSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int().min(1) });

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: instantField,
  userId: idField,
  entryCount: z.int().min(0),
  mediaCount: z.int().min(0),
});

export const archiveEntrySchema = z.object({
  id: idField,
  /** The pet's id, or the manifest's `userId` for a private entry. */
  space: idField,
  createdAt: instantField,
  data: z.record(z.string(), z.unknown()),
});

/** Without `petIds`, every pet is imported. The ids are the archive's own. */
export const importRequestSchema = z.object({
  uploadId: idField,
  petIds: z.array(idField).max(LIMITS.visiblePets).optional(),
});

export type ArchiveManifest = z.output<typeof manifestSchema>;
export type ArchiveEntry = z.output<typeof archiveEntrySchema>;
