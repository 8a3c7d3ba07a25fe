import type { ChartLayout, PlottedPoint } from '@pawmanac/core/health/chartLayout';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { useTheme } from '@/hooks/useTheme';

/** Room around the plot, so that a dot on its edge is not clipped. */
export const PLOT_INSET = 12;

/** The library draws its line this far above its own axis. */
const LINE_OFFSET = 1;
const DOT_RADIUS = 4;
const OUTSIDE_MARK_SIZES = { sparse: 10, dense: 4 };

interface ChartLineProps {
  points: readonly PlottedPoint[];
  layout: ChartLayout;
  color: string;
}

/** A reading outside its range is a square as well as red, so that colour is not the only cue. */
export const ChartLine = memo(function ChartLine({ points, layout, color }: ChartLineProps): ReactNode {
  const { colors } = useTheme();
  const markSize = OUTSIDE_MARK_SIZES[layout.isDense ? 'dense' : 'sparse'];
  const outsideMark = {
    dataPointShape: 'rectangular',
    dataPointColor: colors.error,
    dataPointWidth: markSize,
    dataPointHeight: markSize,
  };
  const data = points.map(({ x, y, isOutside }, index): lineDataItem => ({
    value: layout.height - y,
    // The distance to the next point, which is what makes the axis a time axis.
    spacing: (points[index + 1]?.x ?? layout.width) - x,
    hideDataPoint: layout.isDense && !isOutside,
    ...(isOutside && outsideMark),
  }));
  return (
    <View testID="chart-line" style={styles.frame}>
      <LineChart
        data={data}
        width={layout.width + 2 * PLOT_INSET}
        height={layout.height}
        maxValue={layout.height}
        initialSpacing={PLOT_INSET + (points[0]?.x ?? 0)}
        spacing={0}
        endSpacing={PLOT_INSET}
        yAxisExtraHeight={PLOT_INSET + LINE_OFFSET}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        color={color}
        thickness={layout.isDense ? 1.5 : 2.5}
        dataPointsColor={color}
        dataPointsRadius={DOT_RADIUS}
        overflowBottom={PLOT_INSET}
        // The library runs its animation timers even for a chart that is not animated.
        animationDuration={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { position: 'absolute', inset: -PLOT_INSET } });
