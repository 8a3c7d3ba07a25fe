import { useState, useSyncExternalStore } from 'react';

type Update<State> = (getNextState: (state: State) => State) => void;

interface StateStore<State> {
  subscribe: (listener: () => void) => () => void;
  getState: () => State;
  updateState: Update<State>;
}

function createStateStore<State>(initialState: State): StateStore<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getState: () => state,
    updateState(getNextState) {
      state = getNextState(state);
      for (const listener of listeners) listener();
    },
  };
}

/** Like `useState`, but an update after an `await` still renders before the next frame, as a Redux update does. */
export function useUrgentState<State>(initialState: State): [State, Update<State>] {
  const [{ subscribe, getState, updateState }] = useState(() => createStateStore(initialState));
  return [useSyncExternalStore(subscribe, getState), updateState];
}
