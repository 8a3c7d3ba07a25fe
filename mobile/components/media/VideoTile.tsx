import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import type { SheetProps } from '@/lib/features';
import { Touchable } from '../ui/Touchable';
import { VideoThumbnail } from './Thumbnail';

export function VideoTile({
  video,
  poster,
  height,
}: SheetProps['videoViewer'] & { height: number }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <Touchable label={t('video.play')} onPress={() => openSheet('videoViewer', { video, poster })}>
      <VideoThumbnail video={video} poster={poster} height={height} />
    </Touchable>
  );
}
