import { z } from 'zod';
import { defineInput } from '../entities/definition';

export const settingsDefinitions = {
  /** An absent or null field follows the device. */
  settings: defineInput({
    schema: z.object({
      theme: z.enum(['light', 'dark']).nullish(),
    }),
  }),
};
