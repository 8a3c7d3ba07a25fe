import { toCalendarDate, toInstant, toWallTime } from '@pawmanac/core/dates/calendarDate';
import { buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useEntities } from '@/hooks/useEntities';
import { useWrites } from '@/hooks/useWrites';
import { CARE_APPEARANCE } from '@/lib/care/display';
import { pastTimeDefinition } from '@/lib/care/pastTimeForm';
import type { SheetProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { DateField } from '../../sheets/DateField';
import { DeleteEntryButton } from '../../sheets/DeleteEntryButton';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { Typography } from '../../ui/Typography';
import { CompletionLine } from './EntryStatus';

/** Corrects the time of a dose or a completed reminder, or deletes it. */
export function CompletionSheet({ completion }: SheetProps['completion']): ReactNode {
  const { t } = useTranslation();
  const { saveWrites } = useWrites();
  const [pet] = useEntities('pet', completion.space);
  const details = joinDetails([completion.dose, pet?.name]);
  const form = useSheetForm({
    draftKey: `completion/${completion.id}`,
    defaultValues: { date: toCalendarDate(completion.at), time: toWallTime(completion.at) },
    definition: pastTimeDefinition,
    onSubmit: ({ date, time }) =>
      saveWrites([buildEdit(completion, { at: toInstant(date, time, completion.at) })]),
  });
  return (
    <FormSheet form={form} icon={CARE_APPEARANCE[completion.taskType].icon} title={completion.title}>
      {details ? <Typography variant="strong">{details}</Typography> : null}
      <CompletionLine completion={completion} />
      <FieldPair>
        <DateField control={form.control} name="date" label={t('labels.date')} />
        <DateField control={form.control} name="time" label={t('labels.time')} mode="time" />
      </FieldPair>
      <DeleteEntryButton
        entity={completion}
        label={t('agenda.deleteEntry')}
        message={t('agenda.entryDeleted')}
      />
    </FormSheet>
  );
}
