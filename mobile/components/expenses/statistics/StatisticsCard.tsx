import type { Period } from '@pawmanac/core/expenses/periods';
import type { PeriodStatistics } from '@pawmanac/core/expenses/statistics';
import type { ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';

export interface PeriodFigures {
  statistics: PeriodStatistics;
  period: Period;
  currency: string;
}

interface StatisticsCardProps {
  title: string;
  /** The text equivalent of a chart. */
  summary?: string;
  children: ReactNode;
}

export function StatisticsCard({ title, summary, children }: StatisticsCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Column gap={SPACING.xxs}>
        <Typography role="heading" variant="heading" color="heading">
          {title}
        </Typography>
        {summary ? (
          <Typography variant="caption" color="muted">
            {summary}
          </Typography>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}
