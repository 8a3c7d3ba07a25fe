import { z } from 'zod';
import { listUnique } from '../collections';
import { defineInput } from '../entities/definition';
import { dateField, idField, nameField, textField } from '../entities/fields';
import { LIMITS } from '../limits';
import { amountField, currencyField } from '../money/fields';

/** The fields that an expense shares with its portions. */
const sharedShape = {
  /** Null only if an API client gave none; such a row is shown in the reader's currency. */
  currency: currencyField.nullable().default(null),
  date: dateField,
  /** One of `BUILT_IN_CATEGORIES`, or the name of the user's own category. */
  category: nameField,
  note: textField.default(''),
};

export const expenseDefinitions = {
  expense: defineInput({
    schema: z.object({
      amount: amountField,
      ...sharedShape,
      /** The order determines which pets take the remainder of the split. */
      petIds: z.array(idField).min(1).max(LIMITS.visiblePets).overwrite(listUnique),
      /** Names by pet id, shown once a pet is deleted or no longer shared. */
      petNames: z
        .record(idField, nameField)
        .refine((names) => Object.keys(names).length <= LIMITS.visiblePets, 'has too many keys')
        .default({}),
    }),
  }),
  expensePortion: defineInput({
    schema: z.object({ amount: z.string().regex(/^\d{1,6}\.\d\d$/), ...sharedShape }),
  }),
  /** A monthly amount for one pet, or for all pets if `petId` is null. */
  budget: defineInput({
    schema: z.object({
      petId: idField.nullable().default(null),
      amount: amountField,
      currency: currencyField,
    }),
  }),
};
