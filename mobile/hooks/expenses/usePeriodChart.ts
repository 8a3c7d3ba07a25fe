import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';
import { TEXT_VARIANTS } from '@/constants/tokens';
import { calculateAxisMaximum } from '@/lib/expenses/chartGeometry';
import { formatNumber } from '@/lib/format';
import { useTheme } from '../useTheme';

export interface PeriodChartLayout {
  /** The width of the y-axis labels, to the left of the plot. */
  axisWidth: number;
  /** The plot width for each period; 0 until the container has been measured. */
  columnWidth: number;
}

interface PeriodChart extends PeriodChartLayout {
  chartProps: BarChartPropsType & LineChartPropsType;
  measureContainer: (event: LayoutChangeEvent) => void;
}

const PLOT_HEIGHT = 132;
const SECTION_COUNT = 3;
const LABEL_CHARACTER_WIDTH = 8;

/** The size and the y-axis of a chart with `columnCount` periods and values up to `maxHundredths`. */
export function usePeriodChart(columnCount: number, maxHundredths: number): PeriodChart {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(0);
  const axisMaximum = calculateAxisMaximum(maxHundredths / 100, SECTION_COUNT);
  const labels = Array.from({ length: SECTION_COUNT + 1 }, (_, index) =>
    formatNumber((axisMaximum / SECTION_COUNT) * index),
  );
  const axisWidth = (formatNumber(axisMaximum).length + 1) * LABEL_CHARACTER_WIDTH * fontScale;
  const plotWidth = Math.max(0, containerWidth - axisWidth);
  return {
    axisWidth,
    columnWidth: plotWidth / columnCount,
    measureContainer: ({ nativeEvent }) => setContainerWidth(nativeEvent.layout.width),
    chartProps: {
      width: plotWidth,
      height: PLOT_HEIGHT,
      maxValue: axisMaximum * 100,
      noOfSections: SECTION_COUNT,
      endSpacing: 0,
      disableScroll: true,
      rulesType: 'solid',
      rulesColor: colors.track,
      xAxisColor: colors.border,
      xAxisLabelsHeight: 0,
      yAxisThickness: 0,
      yAxisLabelWidth: axisWidth,
      yAxisLabelTexts: labels,
      yAxisTextStyle: { fontSize: TEXT_VARIANTS.small.fontSize, color: colors.muted },
    },
  };
}
