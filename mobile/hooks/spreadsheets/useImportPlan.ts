import type { ImportContext, ImportOptions } from '@pawmanac/core/spreadsheets/model';
import { planImport, type ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import { useEffect, useEffectEvent, useState } from 'react';
import { listCategoryCandidates, listRecordTypeCandidates } from '@/lib/spreadsheets/candidates';
import { selectEntities } from '@/redux/selectors/entities';
import { useCategories } from '../expenses/useCategories';
import { useRecordTypes } from '../records/useRecordTypes';
import { useIsHistoryComplete } from '../sync/useSyncStatus';
import { useToday } from '../useClock';
import { usePets } from '../useEntities';
import { useSession } from '../useSession';
import type { SpreadsheetFile } from './useSpreadsheetFile';

interface PlanState {
  /** The latest finished plan. */
  plan: ImportPlan | undefined;
  /** True while `plan` is absent or was made for earlier options or pets. */
  isPlanning: boolean;
}

/** Waits for the whole history, because duplicates are found by comparing with it. */
export function useImportPlan({ table, options }: SpreadsheetFile): PlanState {
  const { store, diary, createId } = useSession();
  const today = useToday();
  const pets = usePets();
  const categories = useCategories();
  const recordTypes = useRecordTypes();
  const isHistoryComplete = useIsHistoryComplete();
  const [result, setResult] = useState<{
    plan: ImportPlan;
    options: ImportOptions;
    pets: ImportContext['pets'];
  }>();
  const [error, setError] = useState<unknown>();

  const createContext = useEffectEvent((): ImportContext => ({
    userId: store.getState().account.user.id,
    today,
    pets,
    categories: listCategoryCandidates(categories),
    recordTypes: listRecordTypeCandidates(recordTypes.options, selectEntities(store.getState(), 'record')),
    existingEntities: selectEntities(store.getState(), options.listType),
    findRow: (space, id) => diary.replica.findRow(space, id),
    createId,
  }));

  useEffect(() => {
    if (!isHistoryComplete) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    planImport(table, options, createContext(), signal).then(
      (plan) => !signal.aborted && setResult({ plan, options, pets }),
      (cause: unknown) => !signal.aborted && setError(cause),
    );
    return () => controller.abort();
  }, [table, options, pets, isHistoryComplete]);

  // A bad row is part of the plan, so a rejection is a fault for the error boundary.
  if (error) throw error;
  return { plan: result?.plan, isPlanning: result?.options !== options || result.pets !== pets };
}
