import type { Attachment } from '@pawmanac/core/media/keys';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/tokens';
import { useMediaUri } from '@/hooks/useMediaUri';
import { createStyles } from '@/hooks/useTheme';
import { PlainView } from '../plain/PlainView';
import { ControlIcon } from '../ui/Icon';
import { UploadMark } from './UploadMark';

const VIDEO_ASPECT_RATIO = 1.5;

const getSquareStyle = weakMapMemoize(
  (size: number) => StyleSheet.create({ square: { width: size, height: size } }).square,
);

function ThumbnailImage({
  attachment: { key, localUri },
  placeholder,
}: {
  attachment: Attachment;
  placeholder?: ReactNode;
}): ReactNode {
  const storedUri = useMediaUri(localUri ? undefined : key, 'thumb');
  const uri = localUri ?? storedUri;
  if (!uri) return placeholder;
  return (
    <Image
      source={{ uri }}
      recyclingKey={key}
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

export function ThumbnailFrame({ size, children }: { size: number; children?: ReactNode }): ReactNode {
  return <PlainView style={[useStyles().frame, getSquareStyle(size)]}>{children}</PlainView>;
}

export function Thumbnail({ attachment, size }: { attachment: Attachment; size: number }): ReactNode {
  return (
    <ThumbnailFrame size={size}>
      <ThumbnailImage
        attachment={attachment}
        placeholder={<ControlIcon name="image-outline" color="muted" />}
      />
      <UploadMark mediaKey={attachment.key} />
    </ThumbnailFrame>
  );
}

interface VideoThumbnailProps {
  video: Attachment;
  poster?: Attachment;
  height: number;
}

export function VideoThumbnail({ video, poster, height }: VideoThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <PlainView style={[styles.frame, { width: height * VIDEO_ASPECT_RATIO, height }]}>
      {poster && <ThumbnailImage attachment={poster} />}
      <PlainView style={styles.playMark}>
        <ControlIcon name="play" color="onHero" size={18} />
      </PlainView>
      <UploadMark mediaKey={video.key} />
    </PlainView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.track,
    // A browser drops a click whose target, the placeholder, is replaced by the image during the press.
    pointerEvents: 'none',
  },
  playMark: {
    width: 34,
    height: 34,
    paddingLeft: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
