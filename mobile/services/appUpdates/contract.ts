export interface AppUpdates {
  /** Makes the app's own files available offline. Only the production entry calls this. */
  cacheApp(): void;
  /** Calls `onReady` when a new version has been downloaded. Returns the function that unsubscribes. */
  subscribeToUpdates(onReady: (applyUpdate: () => void) => void): () => void;
}
