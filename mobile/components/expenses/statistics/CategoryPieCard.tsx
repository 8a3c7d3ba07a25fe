import { sumHundredths } from '@pawmanac/core/expenses/ledger';
import type { Subtotal } from '@pawmanac/core/expenses/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useTheme } from '@/hooks/useTheme';
import { getCategoryName } from '@/lib/expenses/categories';
import { findSliceIndex } from '@/lib/expenses/chartGeometry';
import { formatMoney } from '@/lib/money';
import { formatPercent } from '@/lib/percent';
import { Column } from '../../ui/Layout';
import { ChartSurface } from './ChartSurface';
import { LegendMarker } from './LegendMarker';
import { StatisticsCard, type PeriodFigures } from './StatisticsCard';
import { SubtotalRow } from './SubtotalRow';

const OUTER_RADIUS = 84;
const INNER_RADIUS = 48;

/** One slice for each subtotal; those beyond `maxSliceCount` share the last slice. */
function groupIntoSlices(subtotals: readonly Subtotal[], maxSliceCount: number): Subtotal[][] {
  const slices = subtotals.slice(0, maxSliceCount - 1).map((subtotal) => [subtotal]);
  const remainingSubtotals = subtotals.slice(maxSliceCount - 1);
  return remainingSubtotals.length > 0 ? [...slices, remainingSubtotals] : slices;
}

interface CategoryPieCardProps extends PeriodFigures {
  onSelect: (name: string, categories: string[]) => void;
}

export function CategoryPieCard({
  statistics: { byCategory, hundredths: totalHundredths },
  currency,
  onSelect,
}: CategoryPieCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors, chartColors } = useTheme();
  const slices = groupIntoSlices(byCategory, chartColors.length);
  const values = slices.map(sumHundredths);
  const [largest] = byCategory;
  if (!largest) return null;

  function selectCategories(categories: string[]): void {
    onSelect(
      categories.map((category) => getCategoryName(t, category)).join(t('expenses.nameSeparator')),
      categories,
    );
  }

  function selectSliceAt(x: number, y: number): void {
    const slice = slices[findSliceIndex(values, x - OUTER_RADIUS, y - OUTER_RADIUS)];
    if (slice) selectCategories(slice.map(({ key }) => key));
  }

  return (
    <StatisticsCard
      title={t('expenses.statistics.byCategory')}
      summary={t('expenses.statistics.categorySummary', {
        name: getCategoryName(t, largest.key),
        percent: formatPercent(largest.hundredths / totalHundredths),
      })}
    >
      <Column align="center">
        <ChartSurface testID="pie-chart" onTap={selectSliceAt}>
          <PieChart
            data={values.map((value, index) => ({ value, color: chartColors[index] }))}
            donut
            radius={OUTER_RADIUS}
            innerRadius={INNER_RADIUS}
            innerCircleColor={colors.surface}
          />
        </ChartSurface>
      </Column>
      <View>
        {byCategory.map(({ key, hundredths }, index) => (
          <SubtotalRow
            key={key}
            marker={<LegendMarker color={chartColors[index] ?? chartColors.at(-1)} />}
            name={getCategoryName(t, key)}
            fraction={hundredths / totalHundredths}
            amount={formatMoney(hundredths, currency)}
            onPress={() => selectCategories([key])}
          />
        ))}
      </View>
    </StatisticsCard>
  );
}
