import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useOverlays } from '@/hooks/useOverlays';
import { Touchable } from '../ui/Touchable';
import { Thumbnail, ThumbnailFrame } from './Thumbnail';

interface PhotoTileProps {
  mediaKey: string;
  /** The photos that the viewer steps through, `mediaKey` among them. */
  photoKeys: readonly string[];
  size: number;
}

function PhotoButton({ mediaKey, photoKeys, size }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const index = photoKeys.indexOf(mediaKey);
  return (
    <Touchable
      label={t('photos.open', { number: index + 1 })}
      onPress={() => openSheet('photoViewer', { mediaKeys: photoKeys, initialIndex: index })}
    >
      <Thumbnail attachment={{ key: mediaKey }} size={size} />
    </Touchable>
  );
}

/** A photo never loads within its first frame, so that frame renders only an empty tile. */
export function PhotoTile(props: PhotoTileProps): ReactNode {
  return useIsAfterFirstFrame() ? <PhotoButton {...props} /> : <ThumbnailFrame size={props.size} />;
}
