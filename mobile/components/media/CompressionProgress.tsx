import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

export function CompressionProgress({
  percent,
  onCancel,
}: {
  percent: number;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Column gap={SPACING.xs} isFlexible>
        <Row>
          <Column isFlexible>
            <Typography variant="caption">{t('video.compressing')}</Typography>
          </Column>
          <Typography variant="label">{t('video.percent', { percent })}</Typography>
        </Row>
        <ProgressBar label={t('video.compressing')} fraction={percent / 100} />
      </Column>
      <Button variant="plain" label={t('actions.cancel')} onPress={onCancel} isCompact />
    </Row>
  );
}
