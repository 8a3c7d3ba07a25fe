import type { AppUpdates } from './contract';

function activateAndReload(worker: ServiceWorker): void {
  // Another tab has already applied this version.
  if (worker.state !== 'installed') return window.location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

function checkForUpdate(registration: ServiceWorkerRegistration): void {
  // The check fails offline; the next visit to the tab repeats it.
  if (!document.hidden) registration.update().catch(() => undefined);
}

/** A new version takes over once every tab has closed, or earlier if the user applies it. */
export const appUpdates: AppUpdates = {
  cacheApp() {
    // Registration fails offline; the next start repeats it.
    window.addEventListener('load', () =>
      navigator.serviceWorker.register('/service-worker.js').catch(() => undefined),
    );
  },
  subscribeToUpdates(onReady) {
    const controller = new AbortController();
    void navigator.serviceWorker.ready.then((registration) => {
      function reportWaitingWorker(): void {
        const { waiting } = registration;
        if (waiting && !controller.signal.aborted) onReady(() => activateAndReload(waiting));
      }
      const watchInstallingWorker = (): void =>
        registration.installing?.addEventListener('statechange', reportWaitingWorker);
      registration.addEventListener('updatefound', watchInstallingWorker, { signal: controller.signal });
      // The browser checks for updates only on navigation, and a tab can stay open for weeks.
      document.addEventListener('visibilitychange', () => checkForUpdate(registration), {
        signal: controller.signal,
      });
      watchInstallingWorker();
      reportWaitingWorker();
    });
    return () => controller.abort();
  },
};
