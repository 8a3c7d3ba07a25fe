import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function CommunityProfileSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  return (
    <Section title={t('community.title')}>
      <ListRow
        icon="account-cancel"
        tone="neutral"
        title={t('community.blocks.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow
        icon="account-group"
        title={t('community.guidelines.title')}
        onPress={() => openSheet('guidelines', {})}
      />
    </Section>
  );
}
