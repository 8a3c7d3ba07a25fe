import { defineInput } from '@pawmanac/core/entities/definition';
import { dateField } from '@pawmanac/core/entities/fields';
import { z } from 'zod';

export const reportFormDefinition = defineInput({
  schema: z.object({ startDate: dateField, endDate: dateField, includesNotes: z.boolean() }),
  checkRules({ startDate = '', endDate = '' }) {
    if (startDate <= endDate) return [];
    return [
      { field: 'endDate', message: 'must not precede startDate', translationKey: 'vetReport.endBeforeStart' },
    ];
  },
});
