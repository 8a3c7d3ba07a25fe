import { listPointsById, summarizeLine, type Trend } from '@pawmanac/core/health/trend';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { describeTrend, formatChange } from '@/lib/health/display';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';
import { ChartLegend } from './ChartLegend';
import { TrendChart, type ChartDay } from './TrendChart';

export interface PointDescription {
  value: string;
  caption: string;
}

interface TrendCardProps {
  title: string;
  trend: Trend;
  bandLabel: string;
  day?: ChartDay;
  describePoint: (pointId: string) => PointDescription | undefined;
  /** The controls that choose the period. */
  children: ReactNode;
}

/** Shows the latest point's value until another point is tapped. */
export function TrendCard({
  title,
  trend,
  bandLabel,
  day,
  describePoint,
  children,
}: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const [tappedId, setTappedId] = useState<string>();
  const [mainLine] = trend.lines;
  const summary = summarizeLine(mainLine);

  if (!summary) {
    return (
      <Card>
        {children}
        <Typography color="muted" isCentered style={styles.emptyMessage}>
          {t('trends.emptyPeriod')}
        </Typography>
      </Card>
    );
  }

  const selectedId = (mainLine.points.find(({ id }) => id === tappedId) ?? summary.last).id;
  const description = describePoint(selectedId);
  return (
    <Card>
      {children}
      <Row align="flex-end">
        <Column testID="chart-value" aria-live="polite" gap={0} isFlexible>
          <Typography variant="title" color="heading">
            {description?.value}
          </Typography>
          <Typography variant="caption" color="muted">
            {description?.caption}
          </Typography>
        </Column>
        {mainLine.points.length > 1 && (
          <Column gap={0} align="flex-end">
            <Typography variant="strong" tone="measure">
              {formatChange(summary.change, trend.unit)}
            </Typography>
            <Typography variant="caption" color="muted">
              {t('trends.change')}
            </Typography>
          </Column>
        )}
      </Row>
      <TrendChart
        label={t('trends.chart', { title })}
        trend={trend}
        day={day}
        selectedPoints={listPointsById(trend, selectedId)}
        onSelect={setTappedId}
      />
      <ChartLegend trend={trend} bandLabel={bandLabel} />
      <Typography variant="caption" color="muted">
        {describeTrend(trend)}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({ emptyMessage: { paddingVertical: SPACING.xxl } });
