import type { EntityData } from '@pawmanac/core/entities/schemas';
import { healthDefinitions } from '@pawmanac/core/health/schemas';
import { findVitalRanges, getChartUnit } from '@pawmanac/core/health/vitals';
import { deriveId } from '@pawmanac/core/ids';
import type { Write } from '@pawmanac/core/sync/protocol';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/lib/features';
import { formatNumberField, parseNumberField } from '@/lib/forms/numberField';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useEntities } from '../useEntities';
import { useCloseSheet } from '../useOverlays';
import { useUndoToast } from '../useUndoToast';
import { useWrites } from '../useWrites';
import { useRangeContext } from './useRangeContext';

const NO_BOUNDS = { low: null, high: null, diastolicLow: null, diastolicHigh: null };

interface VetRangeForm {
  form: ValidatedForm<Record<keyof typeof NO_BOUNDS, string>> & SheetSubmission;
  /** Defined while the vet's range is set. */
  removeRange: (() => Promise<void>) | undefined;
}

export function useVetRangeForm({ pet, type }: SheetProps['vetRange']): VetRangeForm {
  const { t } = useTranslation();
  const { saveWrites, trySaveWrites } = useWrites();
  const showUndoToast = useUndoToast();
  const closeSheet = useCloseSheet();
  const existing = useEntities('vitalRange', pet.id).find(({ typeId }) => typeId === type.id);
  const ranges = findVitalRanges(type, useRangeContext(pet));
  const vetRanges = ranges?.source === 'vet' ? ranges : undefined;
  const chartUnit = getChartUnit(type);

  function buildRangeWrite(data: EntityData<'vitalRange'>): Write {
    const id = existing?.id ?? deriveId('vitalRange', pet.id, type.id);
    return buildCreate({ type: 'vitalRange', space: pet.id, id }, data);
  }

  const form = useSheetForm({
    draftKey: `vetRange/${pet.id}/${type.id}/${chartUnit}`,
    defaultValues: {
      low: formatNumberField(vetRanges?.value?.low),
      high: formatNumberField(vetRanges?.value?.high),
      diastolicLow: formatNumberField(vetRanges?.diastolic?.low),
      diastolicHigh: formatNumberField(vetRanges?.diastolic?.high),
    },
    definition: healthDefinitions.vitalRange,
    toInput: (values) => ({
      typeId: type.id,
      unit: chartUnit,
      low: parseNumberField(values.low),
      high: parseNumberField(values.high),
      diastolicLow: parseNumberField(values.diastolicLow),
      diastolicHigh: parseNumberField(values.diastolicHigh),
    }),
    onSubmit: (data) => saveWrites([buildRangeWrite(data)]),
  });

  /** Clears the bounds rather than deleting the row, whose derived id must stay usable. */
  async function removeRange(): Promise<void> {
    if (!existing) return;
    const { typeId, unit, low, high, diastolicLow, diastolicHigh } = existing;
    const undoWrite = buildRangeWrite({ typeId, unit, low, high, diastolicLow, diastolicHigh });
    if (!(await trySaveWrites([buildRangeWrite({ typeId, unit, ...NO_BOUNDS })]))) return;
    closeSheet();
    showUndoToast(t('vitals.range.removed'), [undoWrite]);
  }

  return { form, removeRange: vetRanges && removeRange };
}
