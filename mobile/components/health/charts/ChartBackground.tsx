import type { ChartLayout } from '@pawmanac/core/health/chartLayout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_VARIANTS } from '@/constants/tokens';
import type { DayEvent } from '@/hooks/health/useDayEvents';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/lib/format';
import { IconBadge } from '../../ui/IconBadge';
import { Typography } from '../../ui/Typography';
import { PLOT_INSET } from './ChartLine';

export const VALUE_AXIS_WIDTH = 44;

const MARKER_SIZE = 22;

/** A dose's icon is at the top and a meal's at the bottom, because they often share a time. */
function EventMarker({ event, x }: { event: DayEvent; x: number }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[event.tone].foreground;
  const flexDirection = event.tone === 'food' ? 'column-reverse' : 'column';
  return (
    <View testID="chart-marker" style={[styles.marker, { left: x - MARKER_SIZE / 2, flexDirection }]}>
      <IconBadge icon={event.icon} tone={event.tone} size={MARKER_SIZE} isRound />
      <View style={[styles.markerLine, { backgroundColor }]} />
    </View>
  );
}

/** The range bands, the value axis and the event markers. */
export function ChartBackground({
  layout,
  events,
}: {
  layout: ChartLayout;
  events: readonly DayEvent[];
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      {layout.bands.map(({ y, height }, index) => (
        <View key={index} testID="chart-band" style={[styles.band, { top: y, height }]} />
      ))}
      {layout.valueTicks.map(({ value, y }) => (
        <View key={value} style={[styles.tick, { top: y }]}>
          <Typography
            variant="small"
            color="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.tickLabel}
          >
            {formatNumber(value)}
          </Typography>
          <View style={styles.gridLine} />
        </View>
      ))}
      {events.map((event) => (
        <EventMarker key={event.id} event={event} x={layout.getX(event.time)} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: tones.brand.foreground,
    opacity: 0.7,
    backgroundColor: tones.brand.background,
  },
  tick: {
    position: 'absolute',
    left: -VALUE_AXIS_WIDTH - PLOT_INSET,
    right: 0,
    height: 2 * TEXT_VARIANTS.small.lineHeight,
    marginTop: -TEXT_VARIANTS.small.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PLOT_INSET,
  },
  tickLabel: { width: VALUE_AXIS_WIDTH, textAlign: 'right' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.muted, opacity: 0.16 },
  marker: {
    position: 'absolute',
    top: -PLOT_INSET,
    bottom: -PLOT_INSET,
    width: MARKER_SIZE,
    alignItems: 'center',
  },
  markerLine: { flex: 1, width: 1.5, opacity: 0.45 },
}));
