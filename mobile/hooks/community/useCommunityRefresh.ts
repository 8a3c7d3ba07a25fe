import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { COMMUNITY_TAGS, communityApi } from '@/redux/community/api';
import { subscribeToSyncTriggers } from '@/services/syncTriggers';
import { useSession } from '../useSession';

/** Refetches what is shown when the screen, the app or the network comes back, and returns that action. */
export function useCommunityRefresh(): () => void {
  const { store } = useSession();
  const wasFocusedBefore = useRef(false);
  const refreshAll = useCallback(
    () => void store.dispatch(communityApi.util.invalidateTags([...COMMUNITY_TAGS])),
    [store],
  );

  useFocusEffect(
    useCallback(() => {
      if (wasFocusedBefore.current) refreshAll();
      wasFocusedBefore.current = true;
      return subscribeToSyncTriggers(refreshAll);
    }, [refreshAll]),
  );

  return refreshAll;
}
