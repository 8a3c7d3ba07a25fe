/** An app in the background draws no frames. */
const FRAME_TIMEOUT_MS = 100;

/** Resolves after the next frame, so that the work which follows does not delay that frame. */
export function waitForFrame(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
    setTimeout(resolve, FRAME_TIMEOUT_MS);
  });
}
