import { reportSchema } from '@pawmanac/core/community/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useOverlays } from '@/hooks/useOverlays';
import type { SheetProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { communityApi } from '@/redux/community/api';
import { ChipField } from '../sheets/ChoiceFields';
import { FormSheet } from '../sheets/FormSheet';
import { TextField } from '../sheets/TextField';

/** The chosen name is sent untranslated, because the back office is in English. */
const CATEGORIES = ['spam', 'abuse', 'cruelty', 'dangerous', 'explicit'] as const;

export function ReportSheet({ post: { id } }: SheetProps['postReport']): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [reportPost] = communityApi.useReportPostMutation();
  const form = useSheetForm({
    draftKey: `postReport:${id}`,
    defaultValues: { category: null, reason: '' },
    definition: { schema: reportSchema },
    toInput: ({ category, reason }) => ({ reason: joinDetails([category, reason.trim()]) }),
    async onSubmit({ reason }) {
      await reportPost({ id, reason }).unwrap();
      showToast({ message: t('community.report.sent') });
    },
  });
  return (
    <FormSheet
      form={form}
      icon="flag"
      title={t('community.report.title')}
      submitLabel={t('community.report.submit')}
    >
      <ChipField
        control={form.control}
        name="category"
        label={t('community.report.category')}
        selection="optional"
        options={CATEGORIES.map((value) => ({ value, label: t(`community.report.categories.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('community.report.details')}
        hint={t('community.report.hint')}
        multiline
      />
    </FormSheet>
  );
}
