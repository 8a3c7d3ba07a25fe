import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { useVideoPicker } from '@/hooks/media/useVideoPicker';
import { useRecordForm } from '@/hooks/records/useRecordForm';
import type { SheetProps } from '@/lib/features';
import { DocumentsField } from '../media/DocumentsField';
import { PhotosField } from '../media/PhotosField';
import { VideoField } from '../media/VideoField';
import { FormSheet } from '../sheets/FormSheet';
import { RecordFields } from './RecordFields';

export function RecordSheet(props: SheetProps['record']): ReactNode {
  const { t } = useTranslation();
  const photoPicker = usePhotoPicker();
  const videoPicker = useVideoPicker();
  const { form, selectedType, selectType } = useRecordForm(props);
  const { control } = form;
  return (
    <FormSheet
      form={form}
      icon={selectedType.icon}
      title={t(props.record ? 'records.edit' : 'records.add')}
      isBusy={photoPicker.isBusy || videoPicker.isBusy}
    >
      <RecordFields control={control} selectedType={selectedType} onSelectType={selectType} />
      <PhotosField
        control={control}
        name="attachments"
        label={t('records.fields.photos')}
        picker={photoPicker}
      />
      <VideoField control={control} name="attachments" label={t('video.label')} picker={videoPicker} />
      <DocumentsField control={control} name="attachments" label={t('documents.label')} />
    </FormSheet>
  );
}
