import { z } from 'zod';
import { defineInput } from '../entities/definition';
import { idField, instantField, labelField, mediaKeyField, nameField, textField } from '../entities/fields';
import { LIMITS } from '../limits';
import { EXCRETION_COLORS, EXCRETION_CONSISTENCIES, EXCRETION_KINDS } from './excretion';

const readingField = z.number().min(-1e9).max(1e9).nullable().default(null);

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
      mediaKeys: z.array(mediaKeyField).max(LIMITS.photosPerEntry).default([]),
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
