import { countRemainingPets } from '@pawmanac/core/archive/petSelection';
import type { ImportContext, ImportOptions } from '@pawmanac/core/spreadsheets/model';
import { planImport, type ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import { canChangeRow } from '@pawmanac/core/sync/permissions';
import { useEffect, useEffectEvent, useState } from 'react';
import { listCategoryCandidates, listRecordTypeCandidates } from '@/lib/spreadsheets/candidates';
import { selectIsPremium, selectRole } from '@/redux/selectors/account';
import { useCategories } from '../expenses/useCategories';
import { useOwnedPets } from '../ownership/useOwnedPets';
import { useRecordTypes } from '../records/useRecordTypes';
import { useIsHistoryComplete } from '../sync/useSyncStatus';
import { usePets } from '../useEntities';
import { useSession, useStoreSelector } from '../useSession';
import { createDiarySnapshot } from './createDiarySnapshot';
import type { SpreadsheetFile } from './useSpreadsheetFile';

interface PlanState {
  /** The latest finished plan. */
  plan: ImportPlan | undefined;
  /** True while `plan` is absent or was made for earlier options or pets. */
  isPlanning: boolean;
}

/** Waits for the whole history, because duplicates are found by comparing with it. */
export function useImportPlan({ table, vocabularies, options }: SpreadsheetFile): PlanState {
  const { store, diary, createId } = useSession();
  const pets = usePets();
  const isPremium = useStoreSelector(selectIsPremium);
  const remainingPetCount = countRemainingPets({ isPremium }, useOwnedPets().length);
  const categories = useCategories();
  const recordTypes = useRecordTypes();
  const isHistoryComplete = useIsHistoryComplete();
  const [result, setResult] = useState<{
    plan: ImportPlan;
    options: ImportOptions;
    pets: ImportContext['pets'];
  }>();
  const [error, setError] = useState<unknown>();

  const createContext = useEffectEvent((): ImportContext => {
    const state = store.getState();
    const snapshot = createDiarySnapshot(state);
    return {
      ...snapshot,
      vocabularies,
      pets,
      remainingPetCount,
      categories: listCategoryCandidates(categories, vocabularies),
      recordTypes: listRecordTypeCandidates(
        recordTypes.options,
        snapshot.listEntities('record'),
        vocabularies,
      ),
      canChange: (entity) => canChangeRow(entity, snapshot.userId, selectRole(state, entity.space)),
      findRow: (space, id) => diary.replica.findRow(space, id),
      createId,
    };
  });

  useEffect(() => {
    if (!isHistoryComplete) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    planImport(table, options, createContext(), signal).then(
      (plan) => !signal.aborted && setResult({ plan, options, pets }),
      (cause: unknown) => !signal.aborted && setError(cause),
    );
    return () => controller.abort();
  }, [table, options, pets, remainingPetCount, isHistoryComplete]);

  // A bad row is part of the plan, so a rejection is a fault for the error boundary.
  if (error) throw error;
  return { plan: result?.plan, isPlanning: result?.options !== options || result.pets !== pets };
}
