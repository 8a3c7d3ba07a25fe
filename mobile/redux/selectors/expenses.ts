import { buildLedger, mapPetNames } from '@pawmanac/core/expenses/ledger';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectEntities, selectPets } from './entities';

/** A single-entry cache, so that superseded ledgers can be garbage-collected. */
export const selectLedger = createSelector(
  [
    (state: RootState) => selectEntities(state, 'expense'),
    (state: RootState) => selectEntities(state, 'expensePortion'),
    (state: RootState) => state.account.user.id,
    (_state: RootState, defaultCurrency: string) => defaultCurrency,
  ],
  buildLedger,
  { memoize: lruMemoize },
);

export const selectExpensePetNames = createSelector(
  [(state: RootState) => selectEntities(state, 'expense'), selectPets],
  mapPetNames,
);
