import { idField, instantField, mediaKeyField } from '@pawmanac/core/entities/fields';
import { LIMITS } from '@pawmanac/core/limits';
import { z } from 'zod';

const opaqueIdField = z.string().regex(/^[\w.:-]{1,100}$/);

export const pullQuerySchema = z.object({
  /** '0', like the empty string, starts from the beginning. */
  since: z
    .string()
    .default('')
    .transform((since) => (since === '0' ? '' : since)),
  wait: z.coerce.number().min(0).max(LIMITS.pullWaitSeconds).default(0),
  limit: z.coerce.number().int().min(1).max(LIMITS.pullPageRows).default(LIMITS.pullPageRows),
});

/** Only what a result needs to name its mutation; any other fault refuses that mutation alone. */
export const pushBodySchema = z.object({
  mutations: z
    .array(z.looseObject({ id: opaqueIdField, group: opaqueIdField.optional() }))
    .max(LIMITS.pushMutations),
});

export const mutationSchema = z.object({
  id: opaqueIdField,
  space: idField,
  type: opaqueIdField,
  row: idField,
  at: z.int().min(0),
  set: z.record(z.string(), z.unknown()),
  group: opaqueIdField.optional(),
});

export const resetBodySchema = z.object({ since: z.string(), space: idField });

/** A row whose `data` is invalid is refused alone. */
export const healBodySchema = resetBodySchema.extend({
  rows: z
    .array(
      z.object({
        id: idField,
        type: opaqueIdField,
        data: z.record(z.string(), z.unknown()),
        stamps: z.record(z.string(), z.int().min(0)),
      }),
    )
    .max(LIMITS.pushMutations),
  removals: z
    .array(z.object({ userId: idField, leftAt: instantField }))
    .max(LIMITS.pushMutations)
    .default([]),
});

export const mediaCheckBodySchema = z.object({ keys: z.array(mediaKeyField).max(LIMITS.pushMutations) });
