import { calculateChartLayout, type ChartLayout, type PlottedPoint } from '@pawmanac/core/health/chartLayout';
import type { Trend } from '@pawmanac/core/health/trend';
import { PRINT_COLORS, PRINT_TONES } from '@/constants/printColors';
import { formatNumber, joinDetails } from '../../format';
import { describeTrend, getLineTone, listTimeLabels } from '../display';
import { buildHtml, type Html, type HtmlContent } from './html';

const PLOT_SIZE = { width: 270, height: 96 };
/** The plot with room for the axis labels on its left and below it. */
const VIEW_BOX = '-40 -8 316 124';

export interface ReportChart {
  title: string;
  trend: Trend;
  /** Names the shaded band; empty without one. */
  bandCaption: string;
}

function renderPoint(
  { x, y, isOutside }: PlottedPoint,
  color: string,
  { isDense }: ChartLayout,
): HtmlContent {
  const radius = isDense ? 1.5 : 2.6;
  if (isOutside)
    return buildHtml`<rect x="${x - radius}" y="${y - radius}" width="${2 * radius}" height="${2 * radius}" fill="${PRINT_COLORS.red}"/>`;
  return !isDense && buildHtml`<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function renderLines(layout: ChartLayout): HtmlContent {
  return layout.lines.map((points, index) => {
    const color = PRINT_TONES[getLineTone(index)].foreground;
    const coordinates = points.map(({ x, y }) => `${x},${y}`).join(' ');
    return [
      buildHtml`<polyline points="${coordinates}" fill="none" stroke="${color}" stroke-width="1.3" stroke-linejoin="round"/>`,
      points.map((point) => renderPoint(point, color, layout)),
    ];
  });
}

function renderValueAxis({ bands, valueTicks, width }: ChartLayout): HtmlContent {
  return [
    bands.map(
      ({ y, height }) =>
        buildHtml`<rect y="${y}" width="${width}" height="${height}" fill="${PRINT_COLORS.greenTint}"/>`,
    ),
    valueTicks.map(
      ({ value, y }) => buildHtml`
        <line x2="${width}" y1="${y}" y2="${y}" stroke="${PRINT_COLORS.muted}" stroke-width="0.5" stroke-opacity="0.25"/>
        <text x="-6" y="${y + 3}" text-anchor="end" fill="${PRINT_COLORS.muted}">${formatNumber(value)}</text>`,
    ),
  ];
}

function getTextAnchor(fraction: number): string {
  if (fraction === 0) return 'start';
  return fraction === 1 ? 'end' : 'middle';
}

function renderTimeAxis({ timeRange, width, height }: ChartLayout): HtmlContent {
  const labels = listTimeLabels(timeRange);
  return labels.map((label, index) => {
    const fraction = labels.length === 1 ? 0.5 : index / (labels.length - 1);
    return buildHtml`<text x="${fraction * width}" y="${height + 15}" text-anchor="${getTextAnchor(fraction)}" fill="${PRINT_COLORS.muted}">${label}</text>`;
  });
}

export function renderChartFigure({ title, trend, bandCaption }: ReportChart): Html {
  const layout = calculateChartLayout(trend, PLOT_SIZE);
  return buildHtml`<figure>
    <strong>${title}</strong> <span class="note">${joinDetails([trend.unit, bandCaption])}</span>
    <svg viewBox="${VIEW_BOX}" aria-hidden="true">${renderValueAxis(layout)}${renderTimeAxis(layout)}${renderLines(layout)}</svg>
    <figcaption class="note text">${describeTrend(trend)}</figcaption>
  </figure>`;
}
