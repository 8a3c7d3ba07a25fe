import { isJsonEqual } from '@pawmanac/core/collections';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { diaryChanged } from './actions';

export interface SyncAttempt {
  /** Device time. */
  startedAt: number;
  succeeded: boolean;
  /** The attempt failed on the device's database, not on the network. */
  isStorageFailure?: boolean;
}

interface SyncState {
  lastAttempt: SyncAttempt | null;
  /** Device time; null until the first sync has completed. */
  lastSyncedAt: number | null;
  /** True in the one instance of the app that syncs and alerts. */
  isLeader: boolean;
  /** Pets that the user must be invited to again, because the server was restored. */
  suspendedPetIds: string[];
  activeUpload: { key: string; fraction: number } | null;
}

const initialState: SyncState = {
  lastAttempt: null,
  lastSyncedAt: null,
  isLeader: false,
  suspendedPetIds: [],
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
    builder.addCase(diaryChanged, (state, { payload: { checkpoint } }) => {
      if (!checkpoint) return;
      const { lastSyncedAt, suspended = [] } = checkpoint;
      state.lastSyncedAt = lastSyncedAt;
      if (!isJsonEqual(state.suspendedPetIds, suspended)) state.suspendedPetIds = suspended;
    }),
});

export const { syncAttempted, leadershipAcquired, uploadProgressed } = syncSlice.actions;
