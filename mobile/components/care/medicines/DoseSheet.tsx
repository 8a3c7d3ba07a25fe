import { findNextOccurrence } from '@pawmanac/core/care/occurrences';
import { toCalendarDate, toInstant, toWallTime } from '@pawmanac/core/dates/calendarDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompleteTasks } from '@/hooks/care/useCompleteTasks';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { pastTimeDefinition } from '@/lib/care/pastTimeForm';
import type { SheetProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { SegmentField } from '../../sheets/ChoiceFields';
import { DateField } from '../../sheets/DateField';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { Typography } from '../../ui/Typography';

export function DoseSheet({ medicine, dueAt }: SheetProps['dose']): ReactNode {
  const { t } = useTranslation();
  const { saveCompletions } = useCompleteTasks();
  const now = useCurrentMinute();
  const [pet] = useEntities('pet', medicine.space);
  const form = useSheetForm({
    draftKey: `dose/${medicine.id}/${dueAt ?? 'new'}`,
    defaultValues: { date: toCalendarDate(dueAt ?? now), time: toWallTime(dueAt ?? now), isGiven: true },
    definition: pastTimeDefinition,
    onSubmit({ date, time }, { isGiven }) {
      const occurrence = dueAt === undefined ? undefined : findNextOccurrence(medicine, dueAt);
      const at = toInstant(date, time, new Date().toISOString());
      return saveCompletions([{ task: medicine, occurrence, at }], isGiven ? 'done' : 'skipped');
    },
  });
  const outcomeOptions = [
    { value: true, label: t('agenda.given') },
    { value: false, label: t('agenda.skipped') },
  ];
  return (
    <FormSheet form={form} icon="pill" title={t('medicines.logDose')}>
      <Typography variant="heading">{joinDetails([medicine.name, medicine.dose, pet?.name])}</Typography>
      {dueAt !== undefined && (
        <SegmentField
          control={form.control}
          name="isGiven"
          label={t('medicines.outcome')}
          options={outcomeOptions}
        />
      )}
      <FieldPair>
        <DateField control={form.control} name="date" label={t('labels.date')} />
        <DateField control={form.control} name="time" label={t('labels.time')} mode="time" />
      </FieldPair>
    </FormSheet>
  );
}
