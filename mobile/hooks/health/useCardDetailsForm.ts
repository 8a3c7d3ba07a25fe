import type { EntityData } from '@pawmanac/core/entities/schemas';
import { healthDefinitions } from '@pawmanac/core/health/schemas';
import { deriveId } from '@pawmanac/core/ids';
import { diffFields } from '@pawmanac/core/sync/writes';
import { useState } from 'react';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useEntities } from '../useEntities';
import { useWrites } from '../useWrites';
import { EMPTY_CARD_DETAILS } from './useCardContent';

export function useCardDetailsForm(
  petId: string,
): ValidatedForm<EntityData<'cardDetails'>> & SheetSubmission {
  const { saveWrites } = useWrites();
  const [existing] = useEntities('cardDetails', petId);
  const { contact, lastSeen, description, sitterNotes } = existing ?? EMPTY_CARD_DETAILS;
  const [initialValues] = useState({ contact, lastSeen, description, sitterNotes });
  return useSheetForm({
    draftKey: `cardDetails/${petId}`,
    defaultValues: initialValues,
    definition: healthDefinitions.cardDetails,
    onSubmit(data) {
      // Only changed fields, also when creating: two members can make the row under its derived id.
      const set = diffFields('cardDetails', initialValues, data);
      const row = existing?.id ?? deriveId('cardDetails', petId);
      return saveWrites([{ type: 'cardDetails', space: petId, row, set }]);
    },
  });
}
