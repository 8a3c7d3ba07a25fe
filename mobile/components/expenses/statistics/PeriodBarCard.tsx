import { getPeriodUnit, type Period } from '@pawmanac/core/expenses/periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { usePeriodChart } from '@/hooks/expenses/usePeriodChart';
import { useTheme } from '@/hooks/useTheme';
import { findNearestBarIndex } from '@/lib/expenses/chartGeometry';
import { formatPeriod } from '@/lib/expenses/display';
import { formatMoney } from '@/lib/money';
import { ChartSurface } from './ChartSurface';
import { PeriodAxisLabels } from './PeriodAxisLabels';
import { PeriodSubtotalList } from './PeriodSubtotalList';
import { StatisticsCard, type PeriodFigures } from './StatisticsCard';

const BAR_GAP_FRACTION = 0.35;

export function PeriodBarCard({
  statistics: { byPeriod },
  period,
  currency,
  onSelect,
}: PeriodFigures & { onSelect: (barPeriod: Period) => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = getPeriodUnit(period);
  const values = byPeriod.map(({ hundredths }) => hundredths);
  const maxHundredths = Math.max(...values);
  const { chartProps, measureContainer, ...layout } = usePeriodChart(values.length, maxHundredths);
  const highestBar = byPeriod[values.indexOf(maxHundredths)];
  if (!highestBar || maxHundredths === 0) return null;
  const barGap = layout.columnWidth * BAR_GAP_FRACTION;

  function selectBarAt(x: number): void {
    const bar =
      byPeriod[findNearestBarIndex(values, layout.columnWidth, x - layout.axisWidth, MIN_TOUCH_SIZE)];
    if (bar) onSelect(bar.key);
  }

  return (
    <StatisticsCard
      title={t(`expenses.statistics.bars.${unit}`)}
      summary={t('expenses.statistics.bars.summary', {
        period: formatPeriod(highestBar.key),
        amount: formatMoney(maxHundredths, currency),
      })}
    >
      <View onLayout={measureContainer}>
        <ChartSurface testID="bar-chart" onTap={selectBarAt}>
          {layout.columnWidth > 0 && (
            <BarChart
              {...chartProps}
              data={byPeriod.map(({ key, hundredths }) => ({
                value: hundredths,
                frontColor: key.startsWith(period) ? colors.brand : colors.tabIcon,
              }))}
              barWidth={layout.columnWidth - barGap}
              spacing={barGap}
              initialSpacing={barGap / 2}
              barBorderTopLeftRadius={RADIUS.xs}
              barBorderTopRightRadius={RADIUS.xs}
              disablePress
            />
          )}
          <PeriodAxisLabels period={period} {...layout} />
        </ChartSurface>
      </View>
      <PeriodSubtotalList subtotals={byPeriod} currency={currency} onSelect={onSelect} />
    </StatisticsCard>
  );
}
