import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { PageScroll, StackPage } from '../ui/Page';
import { TopicCard } from './TopicCard';

const TOPICS = [
  { name: 'food', icon: 'food-drumstick', tone: 'food' },
  { name: 'health', icon: 'stethoscope', tone: 'care' },
  { name: 'drugs', icon: 'pill', tone: 'medicine' },
  { name: 'software', icon: 'code-braces', tone: 'measure' },
] as const;

export function CreditsView(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackPage title={t('credits.title')}>
      <PageScroll>
        <Banner tone="brand" message={t('credits.notice')} />
        {TOPICS.map(({ name, icon, tone }) => (
          <TopicCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`credits.${name}.title`)}
            text={t(`credits.${name}.text`)}
          />
        ))}
      </PageScroll>
    </StackPage>
  );
}
