import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyles } from '@/hooks/useTheme';
import { Touchable } from '../ui/Touchable';

function PostImage({ mediaKey, isFullWidth }: { mediaKey: string; isFullWidth: boolean }): ReactNode {
  const thumbnailUri = useMediaUri(mediaKey, 'thumb');
  const fullUri = useMediaUri(isFullWidth ? mediaKey : undefined, 'full');
  return (
    <Image
      source={fullUri ?? thumbnailUri}
      recyclingKey={mediaKey}
      cachePolicy="memory"
      accessibilityLabel=""
      style={useStyles().image}
    />
  );
}

function getCellStyleName(imageCount: number): 'fullCell' | 'halfCell' | 'thirdCell' {
  if (imageCount === 1) return 'fullCell';
  return imageCount === 2 || imageCount === 4 ? 'halfCell' : 'thirdCell';
}

export function PostImages({ mediaKeys }: { mediaKeys: readonly string[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <View style={styles.grid}>
      {mediaKeys.map((mediaKey, index) => (
        <Touchable
          // Keyed by index, so that FlashList can recycle the views.
          key={index}
          label={t('photos.open', { number: index + 1 })}
          onPress={() => openSheet('photoViewer', { mediaKeys, initialIndex: index })}
          style={[styles.cell, styles[getCellStyleName(mediaKeys.length)]]}
        >
          <PostImage mediaKey={mediaKey} isFullWidth={mediaKeys.length === 1} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xxs },
  cell: { aspectRatio: 1, padding: SPACING.xxs },
  fullCell: { width: '100%', aspectRatio: 4 / 3 },
  halfCell: { width: '50%' },
  thirdCell: { width: '33.3%' },
  image: { flex: 1, borderRadius: RADIUS.md, backgroundColor: colors.track },
}));
