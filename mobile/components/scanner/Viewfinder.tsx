import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { prepareBarcodeDecoder } from '@/services/barcodes/prepareBarcodeDecoder';
import { playTapFeedback } from '@/services/haptics/playTapFeedback';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Column } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Typography } from '../ui/Typography';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'upc_a', 'ean13', 'ean8', 'code128'],
};

export interface ScannerProps {
  /** What the instructions ask the user to scan. */
  subject: 'drug' | 'invite';
  onScanned: (text: string) => void;
}

/** Calls `onScanned` once, with the first code that the camera reads. */
export function Viewfinder({ subject, onScanned }: ScannerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScanned = useRef(false);

  useEffect(() => {
    if (status !== 'loading') return;
    prepareBarcodeDecoder().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status]);

  function handleBarcode({ data, raw }: BarcodeScanningResult): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    playTapFeedback();
    // On Android `data` is a display value, which can omit part of the payload.
    onScanned(raw || data);
  }

  if (status === 'failed') {
    return (
      <EmptyNotice
        icon="camera-off"
        title={t('scanner.failedTitle')}
        message={t('scanner.failedMessage')}
        action={{ label: t('actions.retry'), onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <Column>
      <View style={styles.preview}>
        {status === 'ready' && (
          <CameraView
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={handleBarcode}
            onMountError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
        <View style={styles.torch}>
          <RoundButton
            variant={isTorchOn ? 'tinted' : 'hero'}
            icon={isTorchOn ? 'flash' : 'flash-outline'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Typography color="muted" isCentered>
        {t(`scanner.${subject}.hint`)}
      </Typography>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.viewer,
  },
  target: {
    width: '68%',
    aspectRatio: 1,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: colors.onHero,
    boxShadow: `0 0 0 120px ${colors.scrim}`,
  },
  torch: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
