import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/lib/format';
import { HeroCard, HeroTile } from '../ui/HeroCard';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface ArchiveCountsCardProps {
  title: string;
  petCount: number;
  entryCount: number;
  mediaCount: number;
}

export function ArchiveCountsCard({
  title,
  petCount,
  entryCount,
  mediaCount,
}: ArchiveCountsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Typography role="heading" variant="heading" color="onHero">
        {title}
      </Typography>
      <Row align="stretch">
        <HeroTile label={t('labels.pets')} value={formatNumber(petCount)} />
        <HeroTile label={t('archive.entries')} value={formatNumber(entryCount)} />
        <HeroTile label={t('archive.files')} value={formatNumber(mediaCount)} />
      </Row>
    </HeroCard>
  );
}
