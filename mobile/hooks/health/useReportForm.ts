import type { Entity } from '@pawmanac/core/entities/entity';
import type { PetDiary, ReportOptions } from '@pawmanac/core/health/report';
import { getPeriodStartDate } from '@pawmanac/core/health/trend';
import { useTranslation } from 'react-i18next';
import { getReportTitle, renderReport } from '@/lib/health/report/renderReport';
import { reportFormDefinition } from '@/lib/health/report/reportForm';
import { printDocument } from '@/services/printing/printDocument';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useRecordTypes } from '../records/useRecordTypes';
import { useToday } from '../useClock';
import { useEntities } from '../useEntities';
import { useUnits } from '../useUnits';
import { useBreedRange } from './useBreedRange';
import { useRangeContext } from './useRangeContext';

function usePetDiary(pet: Entity<'pet'>): PetDiary {
  return {
    pet,
    records: useEntities('record', pet.id),
    measurements: useEntities('measurement', pet.id),
    medicines: useEntities('medicine', pet.id),
    reminders: useEntities('reminder', pet.id),
    completions: useEntities('completion', pet.id),
  };
}

export function useReportForm(pet: Entity<'pet'>): ValidatedForm<ReportOptions> & SheetSubmission {
  const { t } = useTranslation();
  const today = useToday();
  const diary = usePetDiary(pet);
  const units = useUnits();
  const recordTypes = useRecordTypes();
  const rangeContext = useRangeContext(pet);
  const { adultRangeKg } = useBreedRange(pet);
  const defaultValues: ReportOptions = {
    startDate: getPeriodStartDate('quarter', today),
    endDate: today,
    includesNotes: false,
  };

  const form = useSheetForm({
    draftKey: `vetReport/${pet.id}`,
    defaultValues,
    definition: reportFormDefinition,
    async onSubmit(options) {
      const input = { diary, options, now: Date.now(), units, recordTypes, rangeContext, adultRangeKg };
      await printDocument(renderReport(input), getReportTitle(input));
    },
  });
  return { ...form, submitError: form.submitError && t('vetReport.failed') };
}
