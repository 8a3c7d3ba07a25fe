import type { AppUpdates } from './contract';

/** A phone has the app installed, and its app store updates it. */
export const appUpdates: AppUpdates = {
  cacheApp: () => undefined,
  subscribeToUpdates: () => () => undefined,
};
