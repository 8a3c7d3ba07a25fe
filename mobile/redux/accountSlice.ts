import type { Member, User } from '@pawmanac/core/accounts/user';
import { isJsonEqual } from '@pawmanac/core/collections';
import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import { diaryChanged } from './actions';

interface AccountState {
  user: User;
  members: Member[];
  /** What Billing reports on this device, which can be ahead of `user.isPremium`. */
  hasPurchase: boolean;
}

export const userUpdated = createAction<User>('account/userUpdated');
export const purchaseChecked = createAction<boolean>('account/purchaseChecked');

export function createAccountReducer(user: User): Reducer<AccountState> {
  return createReducer<AccountState>({ user, members: [], hasPurchase: false }, (builder) => {
    builder
      .addCase(diaryChanged, (state, { payload: { checkpoint } }) => {
        if (!checkpoint) return;
        // Every pull repeats these; keeping the old objects spares a render.
        if (!isJsonEqual(state.user, checkpoint.user)) state.user = checkpoint.user;
        if (!isJsonEqual(state.members, checkpoint.members)) state.members = checkpoint.members;
      })
      .addCase(userUpdated, (state, { payload }) => {
        state.user = payload;
      })
      .addCase(purchaseChecked, (state, { payload }) => {
        state.hasPurchase = payload;
      });
  });
}
