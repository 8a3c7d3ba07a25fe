import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPremium, usePurchase } from '@/hooks/account/useBilling';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PageScroll, StackPage } from '../ui/Page';
import { Typography } from '../ui/Typography';
import { PremiumCard } from './PremiumCard';
import { TierTable } from './TierTable';

export function PaywallView(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { isAvailable, activeAction, problem, startAction } = usePurchase();
  return (
    <StackPage title={t('paywall.title')}>
      <PageScroll>
        <PremiumCard />
        <TierTable />
        {!isPremium && (
          <>
            {!isAvailable && <Banner message={t('paywall.unavailable')} />}
            {problem && <Banner tone="warning" message={t(`paywall.outcomes.${problem}`)} />}
            <Button
              label={t('paywall.buy')}
              onPress={() => void startAction('buy')}
              isBusy={activeAction === 'buy'}
              isDisabled={!isAvailable}
            />
            <Button
              variant="plain"
              label={t('paywall.restore')}
              onPress={() => void startAction('restore')}
              isBusy={activeAction === 'restore'}
              isDisabled={!isAvailable}
              isCompact
            />
          </>
        )}
        <Typography variant="caption" color="muted" isCentered>
          {t('paywall.promise')}
        </Typography>
      </PageScroll>
    </StackPage>
  );
}
