import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `onTrigger` when connectivity changes or the app returns to the foreground. */
export function subscribeToSyncTriggers(onTrigger: () => void): () => void {
  const networkSubscription = addNetworkStateListener(onTrigger);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onTrigger();
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
