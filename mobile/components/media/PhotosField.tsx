import { LIMITS } from '@pawmanac/core/limits';
import type { Attachment } from '@pawmanac/core/media/keys';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import type { PhotoPicker } from '@/hooks/media/usePhotoPicker';
import { createStyles } from '@/hooks/useTheme';
import type { PhotoSource } from '@/services/media/pickPhotos';
import { Field, type BoundFieldProps } from '../sheets/Field';
import { Button } from '../ui/Button';
import { ControlIcon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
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
  const styles = useStyles();
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const photos: Attachment[] = field.value;
  const remainingCount = isSingle ? 1 : LIMITS.photosPerEntry - photos.length;

  async function addPhotos(source: PhotoSource): Promise<void> {
    const picked = await picker.pickAttachments(source, remainingCount);
    if (picked.length > 0) field.onChange(isSingle ? picked : [...photos, ...picked]);
  }

  return (
    <Field label={label} error={picker.problem}>
      <Row isWrapping>
        {photos.map((photo, index) => (
          <View key={photo.key}>
            <Thumbnail attachment={photo} size={80} />
            <Touchable
              label={t('photos.remove', { number: index + 1 })}
              disabled={picker.isBusy}
              onPress={() => field.onChange(photos.filter((other) => other !== photo))}
              style={styles.removeTarget}
            >
              <View style={styles.removeMark}>
                <ControlIcon name="close" color="onHero" size={16} />
              </View>
            </Touchable>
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

const useStyles = createStyles(({ colors }) => ({
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeMark: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
}));
