import type { Trend } from '@pawmanac/core/health/trend';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { getLineTone, getPressureLineName } from '@/lib/health/display';
import { Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';

function LegendItem({ label, swatchStyle }: { label: string; swatchStyle: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Row gap={SPACING.xs}>
      <View style={swatchStyle} />
      <Typography variant="small" color="muted">
        {label}
      </Typography>
    </Row>
  );
}

export function ChartLegend({ trend, bandLabel }: { trend: Trend; bandLabel: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const hasRange = trend.lines.some(({ range }) => range);
  const hasBand = hasRange || trend.referenceBand !== undefined;
  const namedLines = trend.lines.length > 1 ? trend.lines : [];
  if (!hasBand && namedLines.length === 0) return null;
  return (
    <Row gap={ROW_GAP} isWrapping style={styles.legend}>
      {namedLines.map((_, index) => (
        <LegendItem
          key={index}
          label={getPressureLineName(index)}
          swatchStyle={[styles.line, { backgroundColor: tones[getLineTone(index)].foreground }]}
        />
      ))}
      {hasBand && <LegendItem label={bandLabel} swatchStyle={styles.band} />}
      {hasRange && <LegendItem label={t('trends.outside')} swatchStyle={styles.outside} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  legend: { justifyContent: 'center', rowGap: SPACING.xs },
  line: { width: 14, height: 3, borderRadius: RADIUS.pill },
  band: { width: 18, height: 12, borderRadius: RADIUS.xs, backgroundColor: tones.brand.background },
  outside: { width: 9, height: 9, backgroundColor: colors.error },
}));
