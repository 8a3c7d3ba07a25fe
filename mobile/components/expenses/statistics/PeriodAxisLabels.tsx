import {
  getFirstDate,
  getPeriodUnit,
  listChartPeriods,
  type Period,
  type PeriodUnit,
} from '@pawmanac/core/expenses/periods';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PeriodChartLayout } from '@/hooks/expenses/usePeriodChart';
import { formatCalendarDate } from '@/lib/format';
import { Typography } from '../../ui/Typography';

const LABEL_WIDTH = 48;
const LABEL_INTERVALS: Record<PeriodUnit, number> = { year: 2, month: 7, day: 1 };

function formatLabel(chartPeriod: Period, index: number, unit: PeriodUnit): string {
  if (unit === 'month') return String(index + 1);
  return formatCalendarDate(getFirstDate(chartPeriod), unit === 'year' ? 'month' : 'weekday');
}

/** The x-axis labels. The chart's own would be truncated to the width of one bar. */
export function PeriodAxisLabels({
  period,
  axisWidth,
  columnWidth,
}: PeriodChartLayout & { period: Period }): ReactNode {
  const unit = getPeriodUnit(period);
  return (
    <View style={styles.axis}>
      {listChartPeriods(period).map(
        (chartPeriod, index) =>
          index % LABEL_INTERVALS[unit] === 0 && (
            <Typography
              key={index}
              variant="small"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.label, { left: axisWidth + (index + 0.5) * columnWidth - LABEL_WIDTH / 2 }]}
              isCentered
            >
              {formatLabel(chartPeriod, index, unit)}
            </Typography>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 20 },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
