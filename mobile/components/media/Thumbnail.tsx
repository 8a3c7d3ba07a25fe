import type { Attachment } from '@pawmanac/core/media/keys';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useStoreSelector } from '@/hooks/useSession';
import { createStyles } from '@/hooks/useTheme';
import { ControlIcon } from '../ui/Icon';

export function Thumbnail({
  attachment: { key, localUri },
  size,
}: {
  attachment: Attachment;
  size: number;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const storedUri = useMediaUri(localUri ? undefined : key, 'thumb');
  const isPending = useStoreSelector((state) =>
    state.queue.uploads.some((upload) => upload.key === key && !upload.isUploaded),
  );
  const uri = localUri ?? storedUri;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={key}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ControlIcon name="image-outline" color="muted" />
      )}
      {isPending && (
        <View role="img" aria-label={t('photos.pending')} style={styles.pendingMark}>
          <ControlIcon name="cloud-upload" color="onHero" size={14} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  pendingMark: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
