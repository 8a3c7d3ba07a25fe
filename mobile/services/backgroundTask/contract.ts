/** A periodic task that the system runs while the app is not in the foreground. */
export interface BackgroundTask {
  /** Must be called while the entry point loads, because a background launch renders nothing. */
  define(run: () => Promise<void>): void;
  register(): Promise<void>;
}
