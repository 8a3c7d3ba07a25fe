import type { TimeRange } from '@pawmanac/core/care/recurrence';
import { calculateChartLayout, findNearestPoint } from '@pawmanac/core/health/chartLayout';
import type { Trend, TrendPoint } from '@pawmanac/core/health/trend';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/tokens';
import type { DayEvent } from '@/hooks/health/useDayEvents';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { getLineTone, listTimeLabels } from '@/lib/health/display';
import { Typography } from '../../ui/Typography';
import { ChartBackground, VALUE_AXIS_WIDTH } from './ChartBackground';
import { ChartLine, PLOT_INSET } from './ChartLine';

const PLOT_HEIGHT = 160;
const PLOT_END_MARGIN = SPACING.xs;
/** The padding of the page and of the card, on both sides. */
const OUTER_PADDING = 4 * SPACING.md;
const RING_SIZE = 18;

/** Fixes the time axis to one day, and marks that day's events. */
export interface ChartDay {
  range: TimeRange;
  events: readonly DayEvent[];
}

interface TrendChartProps {
  label: string;
  trend: Trend;
  day?: ChartDay;
  selectedPoints: readonly TrendPoint[];
  onSelect: (pointId: string | undefined) => void;
}

export function TrendChart({ label, trend, day, selectedPoints, onSelect }: TrendChartProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  // Derived from the window rather than measured, so that the chart is drawn in its first frame.
  const pageWidth = Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth);
  const width = pageWidth - OUTER_PADDING - VALUE_AXIS_WIDTH - PLOT_END_MARGIN;
  const dayRange = day?.range;
  const layout = useMemo(
    () => calculateChartLayout(trend, { width, height: PLOT_HEIGHT }, dayRange),
    [trend, width, dayRange],
  );
  const timeLabels = listTimeLabels(layout.timeRange, day !== undefined);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const touch = { x: nativeEvent.locationX - VALUE_AXIS_WIDTH, y: nativeEvent.locationY - PLOT_INSET };
    onSelect(findNearestPoint(trend.lines[0].points, layout, touch)?.id);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      style={styles.chart}
    >
      <View style={styles.plot}>
        <ChartBackground layout={layout} events={day?.events ?? []} />
        {layout.lines.map(
          (points, index) =>
            points.length > 0 && (
              <ChartLine
                key={index}
                points={points}
                layout={layout}
                color={tones[getLineTone(index)].foreground}
              />
            ),
        )}
        {selectedPoints.map(({ time, value }, index) => (
          <View
            key={index}
            testID="chart-selection"
            style={[styles.ring, { left: layout.getX(time), top: layout.getY(value) }]}
          />
        ))}
      </View>
      <View style={[styles.timeAxis, timeLabels.length === 1 && styles.centered]}>
        {timeLabels.map((timeLabel, index) => (
          <Typography key={index} variant="small" color="muted" style={styles.timeLabel}>
            {timeLabel}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Touch coordinates are relative to the touched view, so no child may receive a touch.
  chart: { paddingLeft: VALUE_AXIS_WIDTH, paddingRight: PLOT_END_MARGIN, pointerEvents: 'box-only' },
  plot: { height: PLOT_HEIGHT, marginVertical: PLOT_INSET },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.heading,
  },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  centered: { justifyContent: 'center' },
  timeLabel: { flexShrink: 1 },
}));
