import { MEASURES } from '@pawmanac/core/health/measurements';
import { buildMeasureTrend } from '@pawmanac/core/health/measureTrend';
import { getDateRange } from '@pawmanac/core/health/trend';
import { buildVitalTrend, findVitalRanges, listReadings } from '@pawmanac/core/health/vitals';
import { i18n } from '../../i18n';
import { formatRange, formatVitalRanges } from '../display';
import type { ReportChart } from './chartFigure';
import type { ReportInput } from './reportInput';

function listMeasureCharts({ diary, options, units, adultRangeKg }: ReportInput): ReportChart[] {
  const timeRange = getDateRange(options.startDate, options.endDate);
  return MEASURES.map((measure) => {
    const trend = buildMeasureTrend(diary.measurements, { measure, timeRange, units, adultRangeKg });
    const range = trend.referenceBand && formatRange(trend.referenceBand, trend.unit, 1);
    return {
      title: i18n.t(`measurements.measures.${measure}`),
      trend,
      bandCaption: range ? `${i18n.t('breedWeights.adultRange')} ${range}` : '',
    };
  });
}

function listVitalCharts({ diary, options, recordTypes, rangeContext }: ReportInput): ReportChart[] {
  const timeRange = getDateRange(options.startDate, options.endDate);
  return recordTypes.options.map((type) => {
    const ranges = findVitalRanges(type, rangeContext);
    const trend = buildVitalTrend(listReadings(diary.records, type.id, timeRange), type, ranges);
    return {
      title: type.name,
      trend,
      bandCaption: ranges
        ? `${i18n.t(`vitals.range.sources.${ranges.source}`)} ${formatVitalRanges(ranges, trend.unit)}`
        : '',
    };
  });
}

/** One chart for each measure and record type that has a value in the period. */
export function listReportCharts(input: ReportInput): ReportChart[] {
  return [...listMeasureCharts(input), ...listVitalCharts(input)].filter(
    ({ trend }) => trend.lines[0].points.length > 0,
  );
}
