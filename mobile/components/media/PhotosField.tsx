import { LIMITS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttachmentField } from '@/hooks/media/useAttachmentField';
import type { PhotoPicker } from '@/hooks/media/usePhotoPicker';
import type { PhotoSource } from '@/services/media/pickPhotos';
import { Field, type BoundFieldProps } from '../sheets/Field';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { RemoveMark } from './RemoveMark';
import { Thumbnail } from './Thumbnail';

interface PhotosFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  picker: PhotoPicker;
  /** Holds one photo, which a new pick replaces. */
  isSingle?: boolean;
}

/** The field's value is an `Attachment[]`. */
export function PhotosField<Values extends FieldValues>({
  control,
  name,
  label,
  picker,
  isSingle,
}: PhotosFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { listAttachments, addAttachments, removeAttachments, replaceAttachments } = useAttachmentField(
    control,
    name,
  );
  const photos = listAttachments('photo');
  const remainingCount = isSingle ? 1 : LIMITS.photosPerEntry - photos.length;

  async function addPhotos(source: PhotoSource): Promise<void> {
    const picked = await picker.pickAttachments(source, remainingCount);
    if (picked.length === 0) return;
    if (isSingle) replaceAttachments(picked);
    else addAttachments(picked);
  }

  return (
    <Field label={label} error={picker.problem}>
      <Row isWrapping>
        {photos.map((photo, index) => (
          <View key={photo.key}>
            <Thumbnail attachment={photo} size={80} />
            <RemoveMark
              label={t('photos.remove', { number: index + 1 })}
              onPress={() => removeAttachments([photo.key])}
            />
          </View>
        ))}
      </Row>
      {remainingCount > 0 && (
        <Row>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('photos.take')}
            onPress={() => void addPhotos('camera')}
            isDisabled={picker.isBusy}
            isCompact
            isFlexible
          />
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('photos.choose')}
            onPress={() => void addPhotos('library')}
            isDisabled={picker.isBusy}
            isCompact
            isFlexible
          />
        </Row>
      )}
    </Field>
  );
}
