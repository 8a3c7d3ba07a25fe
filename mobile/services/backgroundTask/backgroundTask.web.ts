import type { BackgroundTask } from './contract';

/** An open tab keeps syncing when hidden, and a closed one cannot run. */
export const backgroundTask: BackgroundTask = {
  define: () => undefined,
  register: async () => undefined,
};
