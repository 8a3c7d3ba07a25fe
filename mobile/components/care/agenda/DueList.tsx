import { listMultiPetGroups } from '@pawmanac/core/care/agenda';
import type { DueEntry } from '@pawmanac/core/care/careState';
import { getTaskTitle } from '@pawmanac/core/care/tasks';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompleteTasks } from '@/hooks/care/useCompleteTasks';
import { joinDetails } from '@/lib/format';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { DueRow } from './DueRow';

function DoneForAllButton({ group, title }: { group: readonly DueEntry[]; title: string }): ReactNode {
  const { t } = useTranslation();
  const { completeTasks, isBusy } = useCompleteTasks();
  const label =
    group.length === 2 ? t('agenda.doneForBoth') : t('agenda.doneForAll', { count: group.length });
  return (
    <Row>
      <Button
        variant="secondary"
        icon="checkmark-done"
        label={label}
        accessibilityLabel={joinDetails([label, title])}
        onPress={() => void completeTasks(group, 'done')}
        isBusy={isBusy}
        isCompact
      />
    </Row>
  );
}

/** Rows with Skip and Done, and "Done for all" under the same task of several pets. */
export function DueList({
  entries,
  isCheckFailed,
}: {
  entries: readonly DueEntry[];
  isCheckFailed?: boolean;
}): ReactNode {
  const groupByLastEntry = new Map(listMultiPetGroups(entries).map((group) => [group.at(-1), group]));
  return entries.map((entry) => {
    const group = groupByLastEntry.get(entry);
    return (
      <Fragment key={entry.key}>
        <DueRow entry={entry} isCheckFailed={isCheckFailed} />
        {group && <DoneForAllButton group={group} title={getTaskTitle(entry.task)} />}
      </Fragment>
    );
  });
}
