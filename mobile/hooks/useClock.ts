import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { MINUTE_MS, SECOND_MS } from '@pawmanac/core/limits';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_POLL_INTERVAL_MS = 5 * SECOND_MS;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(Date.now()));
}
