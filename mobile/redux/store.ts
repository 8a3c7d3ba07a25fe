import type { User } from '@pawmanac/core/accounts/user';
import {
  combineSlices,
  configureStore,
  createDynamicMiddleware,
  type Middleware,
  type Reducer,
} from '@reduxjs/toolkit';
import type { ApiClient } from '@/services/api/client';
import { createAccountReducer } from './accountSlice';
import { catalogSlice } from './catalogSlice';
import { reduceDiary } from './diarySlice';
import { reduceQueue } from './queueSlice';
import { syncSlice } from './syncSlice';

export interface ThunkExtra {
  client: ApiClient;
}

interface QueryApi {
  reducerPath: string;
  reducer: Reducer;
  middleware: Middleware;
}

/** Each sign-in gets a new store, so that no state passes from one account to the next. */
export function createStore(user: User) {
  const reducer = combineSlices({
    account: createAccountReducer(user),
    catalogs: catalogSlice.reducer,
    diary: reduceDiary,
    queue: reduceQueue,
    sync: syncSlice.reducer,
  });
  const dynamicMiddleware = createDynamicMiddleware();
  const extraArgument: Partial<ThunkExtra> = {};
  const store = configureStore({
    reducer,
    // Both development checks walk the whole diary on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(dynamicMiddleware.middleware),
  });

  /** Adds an RTK Query API on its first use, which keeps that library out of what loads before Home. */
  function injectQueryApi(queryApi: QueryApi, client: ApiClient): void {
    extraArgument.client = client;
    dynamicMiddleware.addMiddleware(queryApi.middleware);
    store.replaceReducer(reducer.inject(queryApi));
  }

  return { ...store, injectQueryApi };
}

export type DiaryStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<DiaryStore['getState']>;
