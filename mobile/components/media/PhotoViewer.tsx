import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/tokens';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useCloseSheet } from '@/hooks/useOverlays';
import { createStyles } from '@/hooks/useTheme';
import type { SheetProps } from '@/lib/features';
import { ModalLayer } from '../overlays/Layers';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Slot } from '../ui/Slot';
import { Typography } from '../ui/Typography';

const MAX_ZOOM_SCALE = 4;

function PhotoPage({ mediaKey }: { mediaKey: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const thumbnailUri = useMediaUri(mediaKey, 'thumb');
  const uri = useMediaUri(mediaKey, 'full') ?? thumbnailUri;
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} bounces={false} style={{ width }}>
      <Image
        source={uri}
        contentFit="contain"
        cachePolicy="memory"
        accessibilityLabel=""
        style={{ width, height }}
      />
    </ScrollView>
  );
}

export function PhotoViewer({ mediaKeys, initialIndex }: SheetProps['photoViewer']): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const pager = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const title = t('photos.viewer', { number: index + 1, total: mediaKeys.length });
  const mediaKey = mediaKeys[index];

  function showPhoto(targetIndex: number): void {
    pager.current?.scrollToIndex({ index: targetIndex, animated: false });
  }

  return (
    <ModalLayer label={title} onRequestClose={closeSheet}>
      <View style={styles.viewer}>
        <FlatList
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={mediaKeys}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_keys, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: width * itemIndex,
          })}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => <PhotoPage mediaKey={item} />}
        />
        <Row style={[styles.toolbar, { top: 0, paddingTop: top + SPACING.sm }]}>
          <Column isFlexible>
            <Typography variant="strong" color="onHero">
              {title}
            </Typography>
          </Column>
          {mediaKey ? <Slot name="photoActions" props={{ mediaKey }} /> : null}
          <RoundButton variant="hero" icon="close" label={t('actions.close')} onPress={closeSheet} />
        </Row>
        {mediaKeys.length > 1 && (
          <Row style={[styles.toolbar, { bottom: 0, paddingBottom: bottom + SPACING.sm }]}>
            <RoundButton
              variant="hero"
              icon="chevron-back"
              label={t('photos.previous')}
              isDisabled={index <= 0}
              onPress={() => showPhoto(index - 1)}
            />
            <RoundButton
              variant="hero"
              icon="chevron-forward"
              label={t('photos.next')}
              isDisabled={index >= mediaKeys.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </Row>
        )}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  toolbar: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.scrim,
  },
}));
