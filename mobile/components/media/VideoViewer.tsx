import type { Attachment } from '@pawmanac/core/media/keys';
import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/tokens';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useCloseSheet, useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { SheetProps } from '@/lib/features';
import { selectIsOffline } from '@/redux/selectors/sync';
import { deviceFiles } from '@/services/files/deviceFiles';
import { ModalLayer } from '../overlays/Layers';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Typography } from '../ui/Typography';

interface VideoNoticeProps {
  message: string;
  poster?: Attachment;
  isBusy?: boolean;
}

function VideoNotice({ message, poster, isBusy }: VideoNoticeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const posterUri = useMediaUri(poster?.key, 'thumb');
  return (
    <Column isFlexible style={styles.notice}>
      {posterUri ? (
        <Image
          source={posterUri}
          contentFit="contain"
          cachePolicy="memory"
          accessibilityLabel=""
          style={styles.poster}
        />
      ) : null}
      {isBusy && <ActivityIndicator aria-hidden size="large" color={colors.onHero} />}
      <Typography aria-live="polite" variant="strong" color="onHero" isCentered>
        {message}
      </Typography>
    </Column>
  );
}

function VideoPlayback({ uri }: { uri: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    player.play();
  }, [player]);
  if (status === 'error') return <VideoNotice message={t('video.unplayable')} />;
  return (
    <Column isFlexible>
      <VideoView
        player={player}
        contentFit="contain"
        playsInline
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
    </Column>
  );
}

/** Plays a downloaded copy, so that a video that was watched once also plays offline. */
export function VideoViewer({ video, poster }: SheetProps['videoViewer']): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { showToast } = useOverlays();
  const { top, bottom } = useSafeAreaInsets();
  const isOffline = useStoreSelector(selectIsOffline);
  const storedUri = useMediaUri(video.localUri ? undefined : video.key, 'full');
  const uri = video.localUri ?? storedUri;
  const title = t('video.label');

  function shareVideo(localUri: string): void {
    deviceFiles
      .shareFile(localUri, { fileName: `${title}.mp4`, mimeType: 'video/mp4' })
      .catch(() => showToast({ message: t('video.shareFailed'), isError: true }));
  }

  return (
    <ModalLayer label={title} onRequestClose={closeSheet}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.toolbar}>
          <Column isFlexible>
            <Typography variant="strong" color="onHero">
              {title}
            </Typography>
          </Column>
          {uri ? (
            <RoundButton
              variant="hero"
              icon="share-outline"
              label={t('video.share')}
              onPress={() => shareVideo(uri)}
            />
          ) : null}
          <RoundButton variant="hero" icon="close" label={t('actions.close')} onPress={closeSheet} />
        </Row>
        {uri ? (
          <VideoPlayback key={uri} uri={uri} />
        ) : (
          <VideoNotice
            message={t(isOffline ? 'video.offline' : 'video.loading')}
            poster={poster}
            isBusy={!isOffline}
          />
        )}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  toolbar: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  video: { width: '100%', height: '100%' },
  notice: { justifyContent: 'center', padding: SPACING.lg },
  poster: { position: 'absolute', inset: 0, opacity: 0.3 },
}));
