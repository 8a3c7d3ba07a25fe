import { getPeriodStartDate } from '@pawmanac/core/health/trend';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReportForm } from '@/hooks/health/useReportForm';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useClock';
import type { SheetProps } from '@/lib/features';
import { DateField } from '../../sheets/DateField';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { SwitchField } from '../../sheets/SwitchField';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { Segments } from '../../ui/Segments';
import { Typography } from '../../ui/Typography';

const PERIODS = ['month', 'quarter', 'year'] as const;

export function VetReportSheet({ pet }: SheetProps['vetReport']): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isHistoryComplete = useIsHistoryComplete();
  const form = useReportForm(pet);
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  function selectPeriod(periodStartDate: string): void {
    form.setValue('startDate', periodStartDate);
    form.setValue('endDate', today, { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      icon="file-document"
      title={t('vetReport.title')}
      submitLabel={t('vetReport.create')}
      isBusy={!isHistoryComplete}
    >
      <Typography color="muted">{t('vetReport.introduction', { name: pet.name })}</Typography>
      <HistoryBanner />
      <Segments
        label={t('trends.period')}
        options={PERIODS.map((period) => ({
          value: getPeriodStartDate(period, today),
          label: t(`vetReport.periods.${period}`),
        }))}
        value={endDate === today ? startDate : ''}
        onChange={selectPeriod}
      />
      <FieldPair>
        <DateField control={control} name="startDate" label={t('vetReport.from')} />
        <DateField control={control} name="endDate" label={t('vetReport.to')} />
      </FieldPair>
      <SwitchField control={control} name="includesNotes" label={t('vetReport.includeNotes')} />
    </FormSheet>
  );
}
