import { buildCreate } from '@pawmanac/core/sync/writes';
import { chooseWeightUnit } from '@pawmanac/core/units/weight';
import { useTranslation } from 'react-i18next';
import {
  createLitterFormValues,
  litterFormDefinition,
  toLitterInput,
  type LitterFormValues,
} from '@/lib/health/litterForm';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useOverlays } from '../useOverlays';
import { useUnits } from '../useUnits';
import { useWrites } from '../useWrites';
import type { LitterMember } from './useLitter';

const NO_LENGTHS = { lengthCm: null, widthCm: null, shoulderCm: null };

export function useLitterForm(
  members: readonly LitterMember[],
): ValidatedForm<LitterFormValues> & SheetSubmission {
  const { t } = useTranslation();
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const pets = members.map(({ pet }) => pet);
  const lowestWeightKg = Math.min(
    ...members.map(({ latestWeighing }) => latestWeighing?.weightKg ?? Infinity),
  );
  const initialUnit = chooseWeightUnit(lowestWeightKg, useUnits().weightUnit);

  return useSheetForm({
    draftKey: `litter/${initialUnit}`,
    defaultValues: createLitterFormValues(pets, initialUnit),
    definition: litterFormDefinition,
    toInput: (values) => toLitterInput(values, pets),
    async onSubmit({ date, time, weights }) {
      const writes = Object.entries(weights)
        .filter(([, weightKg]) => weightKg !== null)
        .map(([space, weightKg]) =>
          buildCreate(
            { type: 'measurement', space, id: createId() },
            { date, time, weightKg, ...NO_LENGTHS },
          ),
        );
      await saveWrites(writes);
      showToast({ message: t('litter.saved', { count: writes.length }) });
    },
  });
}
