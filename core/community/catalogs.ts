import { z } from 'zod';
import { dateField, nameField } from '../entities/fields';

export const communityCatalogSchemas = {
  /** `validTo` is the last day on which the code works. */
  coupons: z.object({ title: nameField, code: nameField, validTo: dateField }),
};
