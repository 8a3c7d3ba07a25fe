import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { formatCalendarDate } from '@/lib/format';
import { SyncMark, SyncProblemTag } from '../sync/SyncMark';
import { Page } from '../ui/Page';
import { RoundButton } from '../ui/RoundButton';
import { Slot } from '../ui/Slot';
import { Tag } from '../ui/Tag';

/** The page of a main tab: the avatar, today's date, the sync mark and the features' header actions. */
export function TabPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Page
      title={title}
      leading={
        <RoundButton
          variant="hero"
          icon="person"
          label={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
      details={
        <>
          <Tag icon="calendar-outline" label={formatCalendarDate(today, 'weekdayAndDate')} />
          <SyncProblemTag />
        </>
      }
      actions={
        <>
          <SyncMark />
          <Slot name="headerActions" props={{}} />
        </>
      }
    >
      {children}
    </Page>
  );
}
