import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLivingPets } from '@/hooks/care/useLivingPets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { CARE_APPEARANCE } from '@/lib/care/display';
import type { SlotProps } from '@/lib/features';
import { ActionTile } from '../ui/ActionTile';
import { ListRow } from '../ui/ListRow';
import { RoundButton } from '../ui/RoundButton';

export function FeedQuickAction(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  if (useLivingPets().length === 0) return null;
  return (
    <ActionTile
      {...CARE_APPEARANCE.feedLog}
      label={t('feedLogs.quickAction')}
      onPress={() => openSheet('feedLog', {})}
    />
  );
}

export function MedicineQuickAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      {...CARE_APPEARANCE.medicine}
      label={t('medicines.quickAction')}
      onPress={() => navigation.navigate('Medicines')}
    />
  );
}

export function ItemsQuickAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      {...CARE_APPEARANCE.item}
      label={t('items.title')}
      onPress={() => navigation.navigate('Items')}
    />
  );
}

export function RemindersButton({ dueCount = 0 }: { dueCount?: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RoundButton
      variant="hero"
      icon="notifications-outline"
      label={dueCount > 0 ? t('reminders.dueLabel', { count: dueCount }) : t('reminders.title')}
      badgeCount={dueCount}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

export function MembersButton({ pet }: SlotProps['petHeaderActions']): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RoundButton
      variant="hero"
      icon="people"
      label={t('sharing.title')}
      onPress={() => navigation.navigate('Members', { petId: pet.id })}
    />
  );
}

export function JoinRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="account-multiple-plus"
      title={t('sharing.join.title')}
      caption={t('sharing.join.caption')}
      onPress={() => navigation.navigate('Join')}
    />
  );
}
