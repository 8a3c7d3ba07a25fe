import type { Store } from '@reduxjs/toolkit';

export interface PausableStore<State> {
  /** While paused, it keeps returning the same state and does not notify its subscribers. */
  store: Store<State>;
  /** Pauses at the current state, also if it was paused at an earlier one. */
  pause: () => void;
  resume: () => void;
}

export function createPausableStore<State>(source: Store<State>): PausableStore<State> {
  const listeners = new Set<() => void>();
  let pausedState: State | undefined;

  function setPausedState(state: State | undefined): void {
    pausedState = state;
    for (const listener of listeners) listener();
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    const unsubscribe = source.subscribe(() => {
      if (pausedState === undefined) listener();
    });
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }

  return {
    store: { ...source, getState: () => pausedState ?? source.getState(), subscribe },
    pause: () => setPausedState(source.getState()),
    resume: () => setPausedState(undefined),
  };
}
