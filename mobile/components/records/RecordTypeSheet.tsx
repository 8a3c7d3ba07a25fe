import { recordDefinitions } from '@pawmanac/core/records/schemas';
import { buildCreate, buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useStoreSelector } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { DeleteEntryButton } from '../sheets/DeleteEntryButton';
import { FormSheet } from '../sheets/FormSheet';
import { SwitchField } from '../sheets/SwitchField';
import { TextField } from '../sheets/TextField';

export function RecordTypeSheet({ recordType, onCreated }: SheetProps['recordType']): ReactNode {
  const { t } = useTranslation();
  const { createId, saveWrites } = useWrites();
  const userId = useStoreSelector((state) => state.account.user.id);
  const form = useSheetForm({
    draftKey: `recordType/${recordType?.id ?? 'new'}`,
    defaultValues: {
      name: recordType?.name ?? '',
      hasValue: recordType?.hasValue ?? false,
      unit: recordType?.unit ?? '',
    },
    definition: recordDefinitions.recordType,
    toInput: (values) => ({ ...values, unit: (values.hasValue && values.unit) || null }),
    async onSubmit(data) {
      if (recordType) return saveWrites([buildEdit(recordType, data)]);
      const id = createId();
      await saveWrites([buildCreate({ type: 'recordType', space: userId, id }, data)]);
      onCreated?.(id);
    },
  });
  const { control } = form;
  const hasValue = useWatch({ control, name: 'hasValue' });
  return (
    <FormSheet form={form} icon="tag" title={t(recordType ? 'recordTypes.edit' : 'recordTypes.add')}>
      <TextField control={control} name="name" label={t('recordTypes.name')} onSubmitEditing={form.submit} />
      <SwitchField control={control} name="hasValue" label={t('recordTypes.hasValue')} />
      {hasValue && (
        <TextField control={control} name="unit" label={t('records.fields.unit')} autoCapitalize="none" />
      )}
      {recordType && (
        <DeleteEntryButton
          entity={recordType}
          label={t('recordTypes.delete')}
          message={t('recordTypes.deleted')}
        />
      )}
    </FormSheet>
  );
}
