import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/lib/percent';
import { Card } from '../ui/Card';
import { PageScroll } from '../ui/Page';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

export function ProgressStep({
  status,
  fraction,
}: {
  status: 'importing' | 'undoing';
  fraction: number;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(`spreadsheets.progress.${status}`);
  return (
    <PageScroll>
      <Card>
        <Typography role="heading" variant="heading" color="heading">
          {title}
        </Typography>
        <ProgressBar label={title} fraction={fraction} />
        <Typography variant="caption" color="muted">
          {t('spreadsheets.progress.caption', { percent: formatPercent(fraction) })}
        </Typography>
      </Card>
    </PageScroll>
  );
}
