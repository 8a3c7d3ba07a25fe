import { MINUTE_MS } from '@pawmanac/core/limits';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { communityApi } from '@/redux/community/api';
import { useWasFocused } from '../useWasFocused';

/** The unseen answers to the user's questions. Requested once the screen is shown, and polled while it is. */
export function useNewAnswerCount(): number {
  const pollingInterval = useIsFocused() ? MINUTE_MS : 0;
  const skip = !useDeferredValue(useWasFocused());
  return communityApi.useGetStatusQuery(undefined, { pollingInterval, skip }).data?.newAnswerCount ?? 0;
}
