import type { Completion } from '@pawmanac/core/care/completions';
import type { DoseEntry } from '@pawmanac/core/care/doses';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import { DAY_MS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaleNotice, useStaleSince } from '@/hooks/care/useSyncCheck';
import { useToday } from '@/hooks/useClock';
import { useAuthorName, useCanChange } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { describeCompletion } from '@/lib/care/completionDisplay';
import { formatInstant, formatRelativeDay, joinDetails } from '@/lib/format';
import { ListRow } from '../../ui/ListRow';

const DOSE_APPEARANCE = {
  given: { icon: 'check', tone: 'brand' },
  skipped: { icon: 'minus', tone: 'neutral' },
  missed: { icon: 'clock-alert', tone: 'warning' },
  double: { icon: 'alert', tone: 'danger' },
} as const;

function LoggedDoseRow({
  dose,
  completion,
  title,
}: {
  dose: DoseEntry;
  completion: Completion;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const authorName = useAuthorName(completion.authorId);
  const canChange = useCanChange(completion);
  return (
    <ListRow
      {...DOSE_APPEARANCE[dose.isPossibleDouble ? 'double' : dose.status]}
      title={joinDetails([title, completion.dose])}
      caption={joinDetails([
        describeCompletion(completion, authorName, toCalendarDate(dose.dueAt ?? dose.at)),
        dose.isPossibleDouble && t('medicines.possibleDouble'),
      ])}
      onPress={canChange ? () => openSheet('completion', { completion }) : undefined}
    />
  );
}

export function DoseRow({ medicine, dose }: { medicine: Entity<'medicine'>; dose: DoseEntry }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const today = useToday();
  const staleSince = useStaleSince();
  const staleNotice = useStaleNotice();
  const dueAt = Date.parse(dose.dueAt ?? dose.at);
  const title = `${formatRelativeDay(toCalendarDate(dueAt), today)} ${formatInstant(dueAt, 'time')}`;
  if (dose.completion) return <LoggedDoseRow dose={dose} completion={dose.completion} title={title} />;

  // A dose due shortly before the last sync could still have been given after it.
  const isUnknown = staleSince !== undefined && dueAt > staleSince - DAY_MS;
  return (
    <ListRow
      {...DOSE_APPEARANCE.missed}
      title={title}
      caption={isUnknown ? staleNotice : t('medicines.missed')}
      onPress={() => openSheet('dose', { medicine, dueAt })}
    />
  );
}
