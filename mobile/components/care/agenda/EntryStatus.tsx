import { isOpen, type DueEntry } from '@pawmanac/core/care/careState';
import type { Completion } from '@pawmanac/core/care/completions';
import { HOUR_MS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPossibleDouble } from '@/hooks/care/useDoseStatus';
import { useStaleNotice } from '@/hooks/care/useSyncCheck';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useAuthorName } from '@/hooks/useMembers';
import { useStoreSelector } from '@/hooks/useSession';
import { describeCompletion } from '@/lib/care/completionDisplay';
import { formatDayAndTime } from '@/lib/care/display';
import { joinDetails } from '@/lib/format';
import { selectIsShared } from '@/redux/selectors/sharing';
import { ItemStatusLine } from '../items/ItemStatusLine';
import { StatusLine } from '../StatusLine';

export function CompletionLine({ completion }: { completion: Completion }): ReactNode {
  const { t } = useTranslation();
  const text = describeCompletion(completion, useAuthorName(completion.authorId), useToday());
  if (useIsPossibleDouble(completion))
    return <StatusLine tone="danger" text={joinDetails([text, t('medicines.possibleDouble')])} />;
  return <StatusLine tone={completion.status === 'done' ? 'brand' : 'neutral'} text={text} />;
}

/** Who answered the entry and when, or else how late it is. */
export function EntryStatus({
  entry,
  isCheckFailed,
}: {
  entry: DueEntry;
  isCheckFailed?: boolean;
}): ReactNode {
  const { task, occurrence, completions, snoozedUntil = 0 } = entry;
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = useToday();
  const staleNotice = useStaleNotice(isCheckFailed);
  const isShared = useStoreSelector((state) => selectIsShared(state, task.space));

  if (!isOpen(entry))
    return completions.map((completion) => <CompletionLine key={completion.id} completion={completion} />);
  if (staleNotice && (isShared || task.type === 'medicine') && occurrence.dueAt <= now + HOUR_MS)
    return <StatusLine tone="warning" text={staleNotice} />;
  if (snoozedUntil > Math.max(now, occurrence.dueAt))
    return (
      <StatusLine
        tone="neutral"
        text={t('agenda.snoozedUntil', { time: formatDayAndTime(snoozedUntil, today) })}
      />
    );
  if (task.type === 'item') return <ItemStatusLine item={task} today={today} />;
  if (occurrence.dueAt > now) return null;
  return now - occurrence.dueAt < HOUR_MS ? (
    <StatusLine tone="warning" text={t('agenda.dueNow')} />
  ) : (
    <StatusLine tone="danger" text={t('agenda.overdue')} />
  );
}
