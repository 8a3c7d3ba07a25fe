import { isOpen } from '@pawmanac/core/care/careState';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '@/hooks/care/useAgenda';
import { useToday } from '@/hooks/useClock';
import { describeEntry } from '@/lib/care/alertMessage';
import { CARE_APPEARANCE, formatDayAndTime } from '@/lib/care/display';
import { joinDetails } from '@/lib/format';
import { ListRow } from '../../ui/ListRow';
import { LoadingRows } from '../../ui/LoadingRows';

/** One row above a long list of pets, which leads to Today. */
export function TodaySummary({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openEntries = useAgenda()?.current.filter((entry) => isOpen(entry) && entry.task.type !== 'item');
  if (!openEntries) return <LoadingRows rowCount={1} />;
  const [nextEntry] = openEntries;
  if (!nextEntry) return <ListRow icon="check-circle" title={t('agenda.allDone')} onPress={onPress} />;
  return (
    <ListRow
      {...CARE_APPEARANCE.reminder}
      title={t('agenda.remaining', { count: openEntries.length })}
      caption={joinDetails([formatDayAndTime(nextEntry.occurrence.dueAt, today), describeEntry(nextEntry)])}
      onPress={onPress}
    />
  );
}
