import { z } from 'zod';
import { defineInput } from '../entities/definition';
import { expenseSettingsShape } from '../expenses/settings';
import { healthSettingsShape } from '../health/settings';
import { kitchenSettingsShape } from '../kitchen/settings';
import { LANGUAGES } from './languages';

export const settingsDefinitions = {
  /** An absent or null field follows the device. */
  settings: defineInput({
    schema: z.object({
      ...healthSettingsShape,
      ...expenseSettingsShape,
      ...kitchenSettingsShape,
      language: z.enum(LANGUAGES).nullish(),
      theme: z.enum(['light', 'dark']).nullish(),
    }),
  }),
};
