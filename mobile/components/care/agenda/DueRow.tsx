import type { DueEntry } from '@pawmanac/core/care/careState';
import { getTaskTitle } from '@pawmanac/core/care/tasks';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useClock';
import { useOverlays } from '@/hooks/useOverlays';
import { toOccurrenceRef } from '@/lib/care/alertMessage';
import { CARE_APPEARANCE, formatDayAndTime } from '@/lib/care/display';
import { describeItem } from '@/lib/care/itemDisplay';
import { joinDetails } from '@/lib/format';
import { CareRow } from '../CareRow';
import { AnswerButtons } from './AnswerButtons';
import { EntryStatus } from './EntryStatus';

interface DueRowProps {
  entry: DueEntry;
  hasButtons?: boolean;
  isCheckFailed?: boolean;
}

export function DueRow({ entry, hasButtons = true, isCheckFailed }: DueRowProps): ReactNode {
  const { task, pet, occurrence } = entry;
  const today = useToday();
  const { openSheet, closeAllSheets } = useOverlays();
  const details =
    task.type === 'item'
      ? [describeItem(task)]
      : [formatDayAndTime(occurrence.dueAt, today), task.type === 'medicine' && task.dose, pet?.name];

  function openEntry(): void {
    // The row can be inside the sheet of a joined alert, which has the same sheet name.
    closeAllSheets();
    openSheet('occurrence', { occurrences: [toOccurrenceRef(entry)] });
  }

  return (
    <CareRow
      {...CARE_APPEARANCE[task.type]}
      title={getTaskTitle(task)}
      caption={joinDetails(details)}
      status={<EntryStatus entry={entry} isCheckFailed={isCheckFailed} />}
      onPress={openEntry}
    >
      {hasButtons && <AnswerButtons key={entry.key} entry={entry} isCompact />}
    </CareRow>
  );
}
