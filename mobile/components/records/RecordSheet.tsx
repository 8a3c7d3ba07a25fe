import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { useVideoPicker } from '@/hooks/media/useVideoPicker';
import { useRecordForm } from '@/hooks/records/useRecordForm';
import { usePets } from '@/hooks/useEntities';
import type { SheetProps } from '@/lib/features';
import { toPetOption } from '@/lib/pets/display';
import { DocumentsField } from '../media/DocumentsField';
import { PhotosField } from '../media/PhotosField';
import { VideoField } from '../media/VideoField';
import { ChipField } from '../sheets/ChoiceFields';
import { DateField } from '../sheets/DateField';
import { FieldPair } from '../sheets/Field';
import { FormSheet } from '../sheets/FormSheet';
import { TextField } from '../sheets/TextField';
import { RecordTypeField } from './RecordTypeField';
import { RecordValueFields } from './RecordValueFields';

export function RecordSheet(props: SheetProps['record']): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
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
      {pets.length > 1 && (
        <ChipField
          control={control}
          name="petIds"
          label={t('labels.pets')}
          options={pets.map(toPetOption)}
          selection="multiple"
        />
      )}
      <RecordTypeField control={control} selectedType={selectedType} onSelect={selectType} />
      <RecordValueFields control={control} type={selectedType} />
      <TextField control={control} name="text" label={t('records.fields.text')} multiline />
      <FieldPair>
        <DateField control={control} name="date" label={t('labels.date')} />
        <DateField control={control} name="time" label={t('labels.time')} mode="time" />
      </FieldPair>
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
