import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotSavedItem } from '@/hooks/sync/useNotSavedItems';
import { MediaGrid } from '../media/MediaGrid';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

export function NotSavedCard({ item }: { item: NotSavedItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Typography variant="strong">{item.title}</Typography>
      {item.content ? <Typography selectable>{item.content}</Typography> : null}
      <MediaGrid mediaKeys={item.mediaKeys} />
      <Banner tone="warning" message={item.reason} />
      {item.dependentCount > 0 && (
        <Typography variant="caption" color="muted">
          {t('sync.dependents', { count: item.dependentCount })}
        </Typography>
      )}
      <Row>
        <Button
          variant="dangerSoft"
          label={t('actions.discard')}
          onPress={item.discard}
          isCompact
          isFlexible
        />
        <Button label={t('actions.retry')} onPress={item.retry} isCompact isFlexible />
      </Row>
    </Card>
  );
}
