import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useCardExport } from '@/hooks/health/useCardExport';
import { createStyles } from '@/hooks/useTheme';
import { CARD_WIDTH } from '@/lib/health/cardStyles';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Slot } from '../../ui/Slot';
import { CardScaleContext } from './CardPrimitives';

const MAX_PREVIEW_WIDTH = 420;
const EXPORT_WIDTH_PIXELS = 1440;

interface ShareableCardProps {
  /** The exported file's name, without its extension. */
  title: string;
  children: ReactNode;
}

/** Draws the card twice: to fit the page, and off screen at the size that is exported. */
export function ShareableCard({ title, children }: ShareableCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { exportRef, isSharing, captureImage, shareImage } = useCardExport(title);
  const previewWidth = Math.min(useWindowDimensions().width - 2 * SPACING.md, MAX_PREVIEW_WIDTH);
  const exportWidth = EXPORT_WIDTH_PIXELS / PixelRatio.get();
  return (
    <>
      <View>
        <View testID="card-preview" style={[styles.preview, { width: previewWidth }]}>
          <CardScaleContext value={previewWidth / CARD_WIDTH}>{children}</CardScaleContext>
        </View>
        <View
          ref={exportRef}
          aria-hidden
          collapsable={false}
          style={[styles.offScreen, { width: exportWidth }]}
        >
          <CardScaleContext value={exportWidth / CARD_WIDTH}>{children}</CardScaleContext>
        </View>
      </View>
      <Row isWrapping>
        <Button
          icon="share-outline"
          label={t('petCards.share')}
          onPress={() => void shareImage()}
          isBusy={isSharing}
          isFlexible
        />
        <Slot name="cardActions" props={{ captureImage }} />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  preview: { alignSelf: 'center', borderRadius: RADIUS.lg, overflow: 'hidden', boxShadow: shadows.raised },
  // Anchored by its bottom, so that its height never extends the page's scroll range.
  offScreen: { position: 'absolute', bottom: 0, left: -2 * EXPORT_WIDTH_PIXELS },
}));
