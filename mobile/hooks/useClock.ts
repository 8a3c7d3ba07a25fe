import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { MINUTE_MS, SECOND_MS } from '@pawmanac/core/limits';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_POLL_INTERVAL_MS = 5 * SECOND_MS;

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** All listeners share one timer, so that a new minute is one render. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(Date.now()));
}
