import type { TimeRange } from '../care/recurrence';
import { groupBy } from '../collections';
import { classifyValue, summarizeLine, type Trend, type TrendPoint, type ValueRange } from './trend';

const TARGET_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];
/** Axis labels have two decimals. */
const MIN_STEP = 0.01;
/** The value axis spans at least this share of the values, so that a tiny change does not look steep. */
const MIN_RELATIVE_SPAN = 0.05;
const BUCKET_COUNT = 60;
const MAX_DOTTED_POINT_COUNT = 40;

export interface PlotSize {
  width: number;
  height: number;
}

export interface PlottedPoint extends TrendPoint {
  x: number;
  y: number;
  isOutside: boolean;
}

/** Coordinates have their origin at the top left of the plot. */
export interface ChartLayout extends PlotSize {
  lines: PlottedPoint[][];
  bands: { y: number; height: number }[];
  valueTicks: { value: number; y: number }[];
  timeRange: TimeRange;
  /** True if the points are too many for each to have a dot. */
  isDense: boolean;
  getX: (time: number) => number;
  getY: (value: number) => number;
}

/** Round values, ascending, from below `min` to above `max`. None is negative unless `min` is. */
function listTickValues(min: number, max: number): number[] {
  const minSpan = Math.max(Math.abs(max) * MIN_RELATIVE_SPAN, MIN_STEP * TARGET_INTERVAL_COUNT);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const roughStep = Math.max(max - min, minSpan) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.max(Math.ceil((min - padding) / step) - 1, min < 0 ? -Infinity : 0);
  const lastIndex = Math.floor((max + padding) / step) + 1;
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Keeps the first and last point, and the lowest and highest point of each time bucket. */
function downsamplePoints(points: readonly TrendPoint[]): readonly TrendPoint[] {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || points.length <= 2 * BUCKET_COUNT) return points;
  const bucketMs = (last.time - first.time + 1) / BUCKET_COUNT;
  const keptPoints = new Set([first, last]);
  for (const bucket of groupBy(points, ({ time }) => Math.floor((time - first.time) / bucketMs)).values()) {
    const summary = summarizeLine({ points: bucket });
    if (summary) keptPoints.add(summary.lowest).add(summary.highest);
  }
  return points.filter((point) => keptPoints.has(point));
}

/** `trend` must have a point. Without `fixedTimeRange`, the time axis runs from its first point to its last. */
export function calculateChartLayout(
  trend: Trend,
  { width, height }: PlotSize,
  fixedTimeRange?: TimeRange,
): ChartLayout {
  const lines = trend.lines.map((line) => ({ ...line, points: downsamplePoints(line.points) }));
  const points = lines.flatMap((line) => line.points);
  const ranges = [trend.referenceBand, ...lines.map(({ range }) => range)].filter(
    (range) => range !== undefined,
  );
  const bounds = ranges.flatMap(({ low, high }) => [low, high]).filter((bound) => bound !== null);

  const values = [...points.map(({ value }) => value), ...bounds];
  const tickValues = listTickValues(Math.min(...values), Math.max(...values));
  const axisMin = Math.min(...tickValues);
  const axisMax = Math.max(...tickValues);
  const getY = (value: number): number => ((axisMax - value) / (axisMax - axisMin)) * height;

  const times = points.map(({ time }) => time);
  const timeRange = fixedTimeRange ?? { start: Math.min(...times), end: Math.max(...times) };
  const durationMs = timeRange.end - timeRange.start;
  const getX = (time: number): number =>
    (durationMs === 0 ? 0.5 : (time - timeRange.start) / durationMs) * width;

  function plotBand({ low, high }: ValueRange): ChartLayout['bands'][number] {
    const y = getY(high ?? axisMax);
    return { y, height: getY(low ?? axisMin) - y };
  }

  return {
    width,
    height,
    lines: lines.map((line) =>
      line.points.map((point) => ({
        ...point,
        x: getX(point.time),
        y: getY(point.value),
        isOutside: classifyValue(point.value, line.range) !== 'within',
      })),
    ),
    bands: ranges.map(plotBand),
    valueTicks: tickValues.map((value) => ({ value, y: getY(value) })),
    timeRange,
    isDense: trend.lines[0].points.length > MAX_DOTTED_POINT_COUNT,
    getX,
    getY,
  };
}

/** Vertical distance counts for less, so that it only decides between points that are close in time. */
const VERTICAL_DISTANCE_WEIGHT = 0.2;

export function findNearestPoint(
  points: readonly TrendPoint[],
  { getX, getY }: ChartLayout,
  touch: { x: number; y: number },
): TrendPoint | undefined {
  let nearest: TrendPoint | undefined;
  let nearestDistance = Infinity;
  for (const point of points) {
    const distance = Math.hypot(
      getX(point.time) - touch.x,
      (getY(point.value) - touch.y) * VERTICAL_DISTANCE_WEIGHT,
    );
    if (distance >= nearestDistance) continue;
    nearest = point;
    nearestDistance = distance;
  }
  return nearest;
}
