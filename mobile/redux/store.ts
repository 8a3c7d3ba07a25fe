import type { User } from '@pawmanac/core/accounts/user';
import { configureStore } from '@reduxjs/toolkit';
import { createAccountReducer } from './accountSlice';
import { catalogSlice } from './catalogSlice';
import { reduceDiary } from './diarySlice';
import { reduceQueue } from './queueSlice';
import { syncSlice } from './syncSlice';

/** Each sign-in gets a new store, so that no state passes from one account to the next. */
export function createStore(user: User) {
  return configureStore({
    reducer: {
      account: createAccountReducer(user),
      catalogs: catalogSlice.reducer,
      diary: reduceDiary,
      queue: reduceQueue,
      sync: syncSlice.reducer,
    },
    // Both development checks walk the whole diary on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

export type DiaryStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<DiaryStore['getState']>;
