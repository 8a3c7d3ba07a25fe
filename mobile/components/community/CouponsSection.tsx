import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useClock';
import { communityApi } from '@/redux/community/api';
import { EmptyNotice } from '../ui/EmptyNotice';
import { CouponCard } from './CouponCard';
import { RemoteList } from './RemoteList';

export function CouponsSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const request = communityApi.useListCouponsQuery({ today });
  return (
    <RemoteList
      items={request.currentData?.items}
      request={request}
      keyExtractor={({ id }) => id}
      renderItem={(coupon) => <CouponCard coupon={coupon} today={today} />}
      emptyNotice={
        <EmptyNotice
          icon="ticket-percent-outline"
          title={t('community.coupons.emptyTitle')}
          message={t('community.coupons.emptyMessage')}
        />
      }
    />
  );
}
