import { findCompletions, type Completion } from '@pawmanac/core/care/completions';
import { findConflictingDose } from '@pawmanac/core/care/doses';
import { buildCompletionData, type CompletionTarget } from '@pawmanac/core/care/tasks';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import { SECOND_MS } from '@pawmanac/core/limits';
import type { Write } from '@pawmanac/core/sync/protocol';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useRef, useState } from 'react';
import { describeCompletion } from '@/lib/care/completionDisplay';
import { describeError } from '@/lib/errors';
import { formatNumber, joinDetails } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { selectEntities } from '@/redux/selectors/entities';
import { selectIsShared } from '@/redux/selectors/sharing';
import type { RootState } from '@/redux/store';
import { getAuthorName } from '../useMembers';
import { useOverlays, type ConfirmRequest } from '../useOverlays';
import { useSession } from '../useSession';
import { useWrites } from '../useWrites';

/** After this long a dose is logged without the server's answer. */
export const DOSE_CHECK_TIMEOUT_MS = 2 * SECOND_MS;

/** Asks first about each dose that conflicts with an earlier one. */
type CompleteTasks = (targets: readonly CompletionTarget[], status: Completion['status']) => Promise<void>;

interface TaskCompleter {
  /** For forms: rejects if the device cannot store the completions. */
  saveCompletions: CompleteTasks;
  /** For one-tap actions: ignores a double tap and reports a failure in a toast. */
  completeTasks: CompleteTasks;
  isBusy: boolean;
}

function buildDoubleDoseRequest(
  state: RootState,
  medicine: Entity<'medicine'>,
  earlierDose: Completion,
): ConfirmRequest {
  const [pet] = selectEntities(state, 'pet', medicine.space);
  const authorName = getAuthorName(state.account, earlierDose.authorId, i18n.t);
  const lines = [
    joinDetails([medicine.name, earlierDose.dose, pet?.name]),
    describeCompletion(earlierDose, authorName, toCalendarDate(Date.now())),
    medicine.minGapHours !== null &&
      i18n.t('medicines.minGap', { hours: formatNumber(medicine.minGapHours) }),
  ];
  return {
    icon: 'alert',
    title: i18n.t('medicines.doubleTitle'),
    message: lines.filter(Boolean).join('\n'),
    confirmLabel: i18n.t('medicines.logAnyway'),
    isDestructive: true,
  };
}

export function useCompleteTasks(): TaskCompleter {
  const { store, syncNow, getTime } = useSession();
  const { createId, saveWrites } = useWrites();
  const { requestConfirmation, showToast } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  // A ref as well as state, because the second tap of a double tap can come before the next render.
  const isPending = useRef(false);

  async function shouldComplete(
    { task, occurrence }: CompletionTarget,
    status: Completion['status'],
    at: string,
  ): Promise<boolean> {
    const state = store.getState();
    const completions = selectEntities(state, 'completion', task.space);
    if (task.type !== 'medicine' || status === 'skipped')
      return !occurrence || findCompletions([completions], task.id, occurrence).length === 0;
    const earlierDose = findConflictingDose(task, completions, { at, occurrence });
    return !earlierDose || requestConfirmation(buildDoubleDoseRequest(state, task, earlierDose));
  }

  const saveCompletions: CompleteTasks = async (targets, status) => {
    const now = getTime();
    const doses = status === 'done' ? targets.filter(({ task }) => task.type === 'medicine') : [];
    const isChecked = doses.length > 0 && (await syncNow(DOSE_CHECK_TIMEOUT_MS));

    const writes: Write[] = [];
    for (const target of targets) {
      const data = buildCompletionData(target, status, now);
      if (await shouldComplete(target, status, data.at))
        writes.push(buildCreate({ type: 'completion', space: target.task.space, id: createId() }, data));
    }
    await saveWrites(writes);

    const hasSharedDose = doses.some(({ task }) => selectIsShared(store.getState(), task.space));
    if (writes.length > 0 && hasSharedDose && !isChecked)
      showToast({ message: i18n.t('medicines.loggedUnchecked') });
  };

  return {
    isBusy,
    saveCompletions,
    async completeTasks(targets, status) {
      if (isPending.current) return;
      isPending.current = true;
      setIsBusy(true);
      try {
        await saveCompletions(targets, status);
      } catch (error) {
        showToast({ message: describeError(error), isError: true });
      } finally {
        isPending.current = false;
        setIsBusy(false);
      }
    },
  };
}
