import { processInChunks } from '@pawmanac/core/spreadsheets/chunks';
import { buildUndoWrite } from '@pawmanac/core/spreadsheets/importWrites';
import type { ImportWrite } from '@pawmanac/core/spreadsheets/model';
import type { ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import type { Write } from '@pawmanac/core/sync/protocol';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import { useOverlays } from '../useOverlays';
import { useWrites } from '../useWrites';

export interface FinishedImport {
  status: 'finished';
  plan: ImportPlan;
  /** What Undo reverts. */
  savedWrites: readonly ImportWrite[];
  /** Why the import or its Undo stopped partway, as a sentence. */
  error: string | undefined;
}

export type ImportRun = { status: 'importing' | 'undoing'; fraction: number } | FinishedImport;

interface ImportRunState {
  run: ImportRun | undefined;
  startImport: (plan: ImportPlan) => Promise<void>;
  undoImport: (finished: FinishedImport) => Promise<void>;
  clearRun: () => void;
}

export function useImportRun(): ImportRunState {
  const { t } = useTranslation();
  const { saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const [run, setRun] = useState<ImportRun>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function saveWithProgress(
    status: 'importing' | 'undoing',
    writes: readonly Write[],
  ): Promise<{ savedCount: number; error?: string }> {
    let savedCount = 0;
    setRun({ status, fraction: 0 });
    try {
      await processInChunks(writes, async (chunk) => {
        await saveWrites(chunk);
        savedCount += chunk.length;
        setRun({ status, fraction: savedCount / writes.length });
      });
      return { savedCount };
    } catch (cause) {
      return { savedCount, error: describeError(cause) };
    }
  }

  async function undoImport(finished: FinishedImport): Promise<void> {
    const undoWrites = finished.savedWrites.map(buildUndoWrite);
    const { savedCount, error } = await saveWithProgress('undoing', undoWrites);
    setRun(error ? { ...finished, savedWrites: finished.savedWrites.slice(savedCount), error } : undefined);
    showToast({ message: error ?? t('spreadsheets.result.undone'), isError: Boolean(error) });
  }

  /** The import continues if the user leaves the screen, and then offers Undo in a toast. */
  async function startImport(plan: ImportPlan): Promise<void> {
    const writes = plan.writes.map(({ write }) => write);
    const { savedCount, error } = await saveWithProgress('importing', writes);
    const finished: FinishedImport = {
      status: 'finished',
      plan,
      savedWrites: plan.writes.slice(0, savedCount),
      error,
    };
    if (isMounted.current) return setRun(finished);
    showToast({
      message: error ?? t('spreadsheets.result.title', { count: plan.newRows.length }),
      isError: Boolean(error),
      action: { label: t('actions.undo'), onPress: () => void undoImport(finished) },
    });
  }

  return { run, startImport, undoImport, clearRun: () => setRun(undefined) };
}
