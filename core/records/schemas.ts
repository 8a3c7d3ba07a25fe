import { z } from 'zod';
import { defineInput } from '../entities/definition';
import { idField, instantField, labelField, mediaKeyField, nameField, textField } from '../entities/fields';
import { LIMITS } from '../limits';
import { filterKeysByKind } from '../media/keys';
import { EXCRETION_COLORS, EXCRETION_CONSISTENCIES, EXCRETION_KINDS } from './excretion';

const readingField = z.number().min(-1e9).max(1e9).nullable().default(null);

const ATTACHMENT_LIMITS = [
  ['photo', LIMITS.photosPerEntry],
  ['video', LIMITS.videosPerRecord],
  ['poster', LIMITS.videosPerRecord],
  ['document', LIMITS.documentsPerRecord],
] as const;

const mediaKeysField = z.array(mediaKeyField).superRefine((keys, context) => {
  for (const [kind, limit] of ATTACHMENT_LIMITS) {
    if (filterKeysByKind(keys, kind).length > limit)
      context.addIssue(`${kind} count exceeds the limit of ${limit}`);
  }
});

const documentNamesField = z
  .record(mediaKeyField, labelField)
  .refine(
    (names) => Object.keys(names).length <= LIMITS.documentsPerRecord,
    `name count exceeds the limit of ${LIMITS.documentsPerRecord}`,
  );

export const recordDefinitions = {
  record: defineInput({
    schema: z.object({
      typeId: idField,
      at: instantField,
      text: textField.default(''),
      /** For blood pressure, the systolic reading. */
      value: readingField,
      /** The unit that `value` was entered in; null means the type's default unit. */
      unit: labelField.nullable().default(null),
      diastolic: readingField,
      excretion: z
        .object({
          kind: z.enum(EXCRETION_KINDS).nullable().default(null),
          consistency: z.enum(EXCRETION_CONSISTENCIES).nullable().default(null),
          color: z.enum(EXCRETION_COLORS).nullable().default(null),
        })
        .nullish(),
      mediaKeys: mediaKeysField.default([]),
      /** File names by media key. A document can lack one. */
      documentNames: documentNamesField.nullish(),
    }),
  }),
  recordType: defineInput({
    schema: z.object({
      name: nameField,
      hasValue: z.boolean().default(false),
      unit: labelField.nullable().default(null),
      /** True on a copy whose source was deleted: its records still open, and forms do not offer it. */
      archived: z.boolean().optional(),
    }),
  }),
};
