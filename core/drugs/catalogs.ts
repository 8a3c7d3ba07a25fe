import { z } from 'zod';
import { listUnique } from '../collections';
import { labelField, nameField, textField } from '../entities/fields';
import { LIMITS } from '../limits';
import { getProductKey } from './code';

export const drugCatalogSchemas = {
  drugs: z.object({
    name: nameField,
    maker: labelField.default(''),
    ingredient: textField.default(''),
    /** Comma-separated, such as `cat, dog`. */
    species: labelField.default(''),
    dosage: textField.default(''),
    /** Matched like one of `codes`. */
    approvalNo: labelField.overwrite(getProductKey).default(''),
    form: labelField.default(''),
    isPrescription: z.boolean().default(false),
    /** Any scanned or typed text is accepted, and stored as its product key. */
    codes: z
      .array(z.string().overwrite(getProductKey).min(1).max(LIMITS.drugCodeLength))
      .overwrite(listUnique)
      .default([]),
    source: textField.default(''),
  }),
};
