import { RETENTION_DAYS } from '@pawmanac/core/deletion/retention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageScroll, StackPage } from '../ui/Page';
import { TopicCard } from './TopicCard';

const TOPICS = [
  { name: 'stored', icon: 'database', tone: 'brand' },
  { name: 'visibility', icon: 'eye', tone: 'measure' },
  { name: 'tracking', icon: 'shield-check', tone: 'care' },
  { name: 'deletion', icon: 'delete-clock', tone: 'food' },
] as const;

export function PrivacyView(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackPage title={t('privacy.title')}>
      <PageScroll>
        {TOPICS.map(({ name, icon, tone }) => (
          <TopicCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`privacy.${name}.title`)}
            text={t(`privacy.${name}.text`, { days: RETENTION_DAYS })}
          />
        ))}
      </PageScroll>
    </StackPage>
  );
}
