import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

export function CompressionProgress({
  percent,
  onCancel,
}: {
  percent: number;
  onCancel: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row>
      <Column
        accessible
        role="progressbar"
        aria-label={t('video.compressing')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap={SPACING.xs}
        isFlexible
      >
        <Row style={styles.captions}>
          <Typography variant="caption">{t('video.compressing')}</Typography>
          <Typography variant="label">{t('video.percent', { percent })}</Typography>
        </Row>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </Column>
      <Button variant="plain" label={t('actions.cancel')} onPress={onCancel} isCompact />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  captions: { justifyContent: 'space-between' },
  track: { borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: 6, backgroundColor: colors.brand },
}));
