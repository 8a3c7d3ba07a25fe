import { backgroundTask } from '@/services/backgroundTask/backgroundTask';

/** Called by an entry point, at module level. */
export function defineBackgroundRefresh(apiUrl: string): void {
  backgroundTask.define(async () => {
    const { refreshInBackground } = await import('@/redux/alerts/refreshInBackground');
    await refreshInBackground(apiUrl);
  });
}
