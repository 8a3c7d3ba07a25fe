import { shiftPeriod } from '@pawmanac/core/expenses/periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { SPACING } from '@/constants/tokens';
import { usePeriodChart } from '@/hooks/expenses/usePeriodChart';
import { useTheme } from '@/hooks/useTheme';
import { formatPeriod } from '@/lib/expenses/display';
import { formatMoney } from '@/lib/money';
import { Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';
import { ChartSurface } from './ChartSurface';
import { LegendMarker } from './LegendMarker';
import { PeriodAxisLabels } from './PeriodAxisLabels';
import { StatisticsCard, type PeriodFigures } from './StatisticsCard';

function LegendItem({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <Row gap={SPACING.xs}>
      <LegendMarker color={color} />
      <Typography variant="caption" color="muted">
        {label}
      </Typography>
    </Row>
  );
}

function getComparison(differenceHundredths: number): 'more' | 'less' | 'same' {
  if (differenceHundredths === 0) return 'same';
  return differenceHundredths > 0 ? 'more' : 'less';
}

export function RunningTotalCard({ statistics, period, currency }: PeriodFigures): ReactNode {
  const { byPeriod, runningTotals, previousRunningTotals, differenceHundredths } = statistics;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const previousPeriodName = formatPeriod(shiftPeriod(period, -1));
  const { chartProps, measureContainer, ...layout } = usePeriodChart(
    Math.max(byPeriod.length, previousRunningTotals.length),
    Math.max(statistics.hundredths, statistics.previousHundredths),
  );
  return (
    <StatisticsCard
      title={t('expenses.statistics.running.title')}
      summary={t(`expenses.statistics.running.${getComparison(differenceHundredths)}`, {
        amount: formatMoney(Math.abs(differenceHundredths), currency),
        period: previousPeriodName,
      })}
    >
      <View onLayout={measureContainer}>
        <ChartSurface testID="line-chart">
          {layout.columnWidth > 0 && (
            <LineChart
              {...chartProps}
              data={[0, ...previousRunningTotals].map((value) => ({ value }))}
              data2={[0, ...runningTotals].map((value) => ({ value }))}
              color1={colors.tabIcon}
              color2={colors.brand}
              thickness1={2}
              thickness2={3}
              strokeDashArray1={[4, 4]}
              spacing={layout.columnWidth}
              initialSpacing={0}
              hideDataPoints
            />
          )}
          <PeriodAxisLabels period={period} {...layout} />
        </ChartSurface>
      </View>
      <Row gap={SPACING.md} isWrapping>
        <LegendItem color={colors.brand} label={formatPeriod(period)} />
        <LegendItem color={colors.tabIcon} label={previousPeriodName} />
      </Row>
    </StatisticsCard>
  );
}
