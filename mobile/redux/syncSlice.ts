import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { diaryChanged } from './actions';

export interface SyncAttempt {
  /** Device time. */
  startedAt: number;
  succeeded: boolean;
}

interface SyncState {
  lastAttempt: SyncAttempt | null;
  /** Device time; null until the first sync has completed. */
  lastSyncedAt: number | null;
  /** True in the one instance of the app that syncs and alerts. */
  isLeader: boolean;
  activeUpload: { key: string; fraction: number } | null;
}

const initialState: SyncState = {
  lastAttempt: null,
  lastSyncedAt: null,
  isLeader: false,
  activeUpload: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncAttempted(state, { payload }: PayloadAction<SyncAttempt>) {
      state.lastAttempt = payload;
    },
    leadershipAcquired(state) {
      state.isLeader = true;
    },
    uploadProgressed(state, { payload }: PayloadAction<SyncState['activeUpload']>) {
      state.activeUpload = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(diaryChanged, (state, { payload }) => {
      if (payload.checkpoint) state.lastSyncedAt = payload.checkpoint.lastSyncedAt;
    }),
});

export const { syncAttempted, leadershipAcquired, uploadProgressed } = syncSlice.actions;
