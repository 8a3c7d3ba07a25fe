import { isPostMediaKey } from '@pawmanac/core/community/post';
import { createMediaKey } from '@pawmanac/core/media/keys';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenComposer } from '@/hooks/community/useOpenComposer';
import { useOverlays } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { describeError } from '@/lib/errors';
import type { SlotProps } from '@/lib/features';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';

export function PostPhotoButton({ mediaKey }: SlotProps['photoActions']): ReactNode {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  if (isPostMediaKey(mediaKey)) return null;
  return (
    <RoundButton
      variant="hero"
      icon="people"
      label={t('community.postPhoto')}
      onPress={() => openComposer({ kind: 'post', photo: { key: mediaKey } })}
    />
  );
}

export function PostCardButton({ captureImage }: SlotProps['cardActions']): ReactNode {
  const { t } = useTranslation();
  const { credentials, createId } = useSession();
  const { showToast } = useOverlays();
  const openComposer = useOpenComposer();
  const [isCapturing, setIsCapturing] = useState(false);

  async function composeCardPost(): Promise<void> {
    setIsCapturing(true);
    try {
      const key = createMediaKey(credentials.user.id, createId(), 'photo');
      openComposer({ kind: 'post', photo: { key, localUri: await captureImage() } });
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
    }
    setIsCapturing(false);
  }

  return (
    <Button
      variant="secondary"
      icon="people-outline"
      label={t('community.postCard')}
      onPress={() => void composeCardPost()}
      isBusy={isCapturing}
      isFlexible
    />
  );
}
