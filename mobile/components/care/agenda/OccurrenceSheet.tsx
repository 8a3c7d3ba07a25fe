import { findEntry } from '@pawmanac/core/care/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCareState } from '@/hooks/care/useAgenda';
import { DOSE_CHECK_TIMEOUT_MS } from '@/hooks/care/useCompleteTasks';
import { useSyncCheck } from '@/hooks/care/useSyncCheck';
import { useStoreSelector } from '@/hooks/useSession';
import { CARE_APPEARANCE } from '@/lib/care/display';
import type { SheetProps } from '@/lib/features';
import { selectIsShared } from '@/redux/selectors/sharing';
import { Sheet } from '../../sheets/Sheet';
import { Banner } from '../../ui/Banner';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { LoadingRows } from '../../ui/LoadingRows';
import { DueList } from './DueList';
import { EntrySheet } from './EntrySheet';

function CheckedOccurrences({ occurrences }: SheetProps['occurrence']): ReactNode {
  const { t } = useTranslation();
  const careState = useCareState();
  const syncCheck = useSyncCheck(DOSE_CHECK_TIMEOUT_MS);
  const entries = careState ? occurrences.flatMap((ref) => findEntry(careState, ref) ?? []) : [];
  const hasSharedMedicine = useStoreSelector((state) =>
    entries.some(({ task }) => task.type === 'medicine' && selectIsShared(state, task.space)),
  );
  const isChecking = hasSharedMedicine && syncCheck === 'checking';
  const isCheckFailed = syncCheck === 'failed';
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;

  if (onlyEntry)
    return <EntrySheet entry={onlyEntry} isChecking={isChecking} isCheckFailed={isCheckFailed} />;
  return (
    <Sheet icon={CARE_APPEARANCE.reminder.icon} title={t('reminders.title')}>
      {isChecking && <Banner message={t('agenda.checking')} />}
      {!careState || isChecking ? (
        <LoadingRows />
      ) : (
        <DueList entries={entries} isCheckFailed={isCheckFailed} />
      )}
      {careState && entries.length === 0 && (
        <EmptyNotice icon="bell-off" title={t('reminders.missingTitle')} message={t('errors.not_found')} />
      )}
    </Sheet>
  );
}

/** Syncs before it offers Done for a shared pet's medicine, and again for each new set of occurrences. */
export function OccurrenceSheet({ occurrences }: SheetProps['occurrence']): ReactNode {
  return <CheckedOccurrences key={JSON.stringify(occurrences)} occurrences={occurrences} />;
}
