import { calculateStock, getNextEventTime, type Stock } from '@pawmanac/core/kitchen/stock';
import { createSelector } from '@reduxjs/toolkit';
import { selectEntities } from '@/redux/selectors/entities';
import type { RootState } from '@/redux/store';
import { useStoreSelector } from '../useSession';

const selectStockEvents = createSelector(
  [
    (state: RootState) => selectEntities(state, 'stockMovement'),
    (state: RootState) => selectEntities(state, 'batch'),
  ],
  (movements, batches) => [...movements, ...batches],
);

const selectStock = createSelector([selectStockEvents], calculateStock);

export function useStock(): Stock {
  return useStoreSelector(selectStock);
}

/** Returns a function that gives the instant for a new count, purchase or batch. */
export function useStockClock(): () => string {
  const events = useStoreSelector(selectStockEvents);
  return () => getNextEventTime(events, Date.now());
}
