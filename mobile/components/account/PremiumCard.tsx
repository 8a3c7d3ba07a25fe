import { LIMITS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useIsPremium } from '@/hooks/account/useBilling';
import { HeroCard } from '../ui/HeroCard';
import { ControlIcon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Typography } from '../ui/Typography';

export function PremiumCard({ isLink }: { isLink?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <HeroCard gradient="premium">
      <Row>
        <Column gap={SPACING.xs} align="flex-start" isFlexible>
          <Tag icon="star" tone="food" label={t('paywall.title')} />
          <Typography variant="title" color="onHero">
            {t(isPremium ? 'paywall.activeHeadline' : 'paywall.headline')}
          </Typography>
          <Typography color="onHero">
            {isPremium ? t('paywall.activePitch') : t('paywall.pitch', { count: LIMITS.freePets })}
          </Typography>
        </Column>
        {isLink && <ControlIcon name="chevron-forward" color="onHero" />}
      </Row>
    </HeroCard>
  );
}
