import { RETENTION_DAYS } from '@pawmanac/core/deletion/retention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '@/hooks/ownership/useAccountActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function OwnershipSections(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  const { signOutElsewhere } = useAccountActions();
  return (
    <>
      <Section title={t('ownership.diary')}>
        <ListRow
          icon="archive"
          title={t('archive.title')}
          caption={t('archive.caption')}
          onPress={() => navigation.navigate('Archive')}
        />
        <ListRow
          icon="delete-restore"
          tone="food"
          title={t('recentlyDeleted.title')}
          caption={t('recentlyDeleted.caption', { days: RETENTION_DAYS })}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Section>
      <Section title={t('profile.account')}>
        <ListRow
          icon="email-edit"
          tone="measure"
          title={t('changeEmail.title')}
          onPress={() => openSheet('changeEmail', {})}
        />
        <ListRow
          icon="cellphone-off"
          tone="medicine"
          title={t('signOutElsewhere.title')}
          onPress={() => void signOutElsewhere()}
        />
        <ListRow
          icon="account-remove"
          tone="danger"
          title={t('deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <Section title={t('ownership.about')}>
        <ListRow
          icon="shield-lock"
          tone="care"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="heart"
          tone="vaccine"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </Section>
    </>
  );
}
