import type { AppUpdates } from './contract';

function activateAndReload(worker: ServiceWorker): void {
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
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
      watchInstallingWorker();
      reportWaitingWorker();
    });
    return () => controller.abort();
  },
};
