import { LIMITS } from '@pawmanac/core/limits';
import { getPosterKey } from '@pawmanac/core/media/keys';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsPremium } from '@/hooks/account/useBilling';
import { useAttachmentField } from '@/hooks/media/useAttachmentField';
import type { VideoPicker } from '@/hooks/media/useVideoPicker';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import type { VideoSource } from '@/services/video/pickVideo';
import { Field, type BoundFieldProps } from '../sheets/Field';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { CompressionProgress } from './CompressionProgress';
import { RemoveMark } from './RemoveMark';
import { VideoTile } from './VideoTile';

function PremiumVideoButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requestConfirmation, closeAllSheets } = useOverlays();

  async function offerPremium(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'video',
      title: t('video.premium.title'),
      message: t('video.premium.message'),
      confirmLabel: t('video.premium.confirm'),
    });
    if (!isConfirmed) return;
    closeAllSheets();
    navigation.navigate('Paywall');
  }

  return (
    <Button
      variant="secondary"
      icon="star-outline"
      label={t('video.premium.add')}
      onPress={() => void offerPremium()}
      isCompact
    />
  );
}

function VideoControls({
  picker,
  onPick,
}: {
  picker: VideoPicker;
  onPick: (source: VideoSource) => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!useIsPremium()) return <PremiumVideoButton />;
  if (picker.progressPercent !== undefined)
    return <CompressionProgress percent={picker.progressPercent} onCancel={picker.cancelCompression} />;
  return (
    <Row>
      <Button
        variant="secondary"
        icon="videocam-outline"
        label={t('video.record')}
        onPress={() => onPick('camera')}
        isDisabled={picker.isBusy}
        isCompact
        isFlexible
      />
      <Button
        variant="secondary"
        icon="film-outline"
        label={t('video.choose')}
        onPress={() => onPick('library')}
        isDisabled={picker.isBusy}
        isCompact
        isFlexible
      />
    </Row>
  );
}

/** The field's value is an `Attachment[]`. */
export function VideoField<Values extends FieldValues>({
  control,
  name,
  label,
  picker,
}: BoundFieldProps<Values> & { picker: VideoPicker }): ReactNode {
  const { t } = useTranslation();
  const { listAttachments, addAttachments, removeAttachments } = useAttachmentField(control, name);
  const videos = listAttachments('video');
  const posters = listAttachments('poster');
  return (
    <Field label={label} error={picker.problem} hint={t('video.hint', { limit: LIMITS.videoSeconds })}>
      <Row isWrapping>
        {videos.map((video) => {
          const posterKey = getPosterKey(video.key);
          return (
            <View key={video.key}>
              <VideoTile video={video} poster={posters.find(({ key }) => key === posterKey)} height={96} />
              <RemoveMark
                label={t('video.remove')}
                onPress={() => removeAttachments([video.key, posterKey])}
              />
            </View>
          );
        })}
      </Row>
      {videos.length < LIMITS.videosPerRecord && (
        <VideoControls
          picker={picker}
          onPick={(source) => void picker.pickAttachments(source).then(addAttachments)}
        />
      )}
    </Field>
  );
}
