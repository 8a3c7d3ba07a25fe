import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useClock';
import { formatCalendarDate } from '@/lib/format';
import { SyncMark, SyncProblemTag } from '../sync/SyncMark';
import { Page } from '../ui/Page';
import { Slot } from '../ui/Slot';
import { Tag } from '../ui/Tag';
import { ProfileButton } from './ProfileButton';

/** The page of a main tab: the avatar, today's date, the sync mark and the features' header actions. */
export function TabPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const today = useToday();
  return (
    <Page
      title={title}
      leading={<ProfileButton />}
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
