import { waitForDelay } from '@pawmanac/core/async';

/** An app in the background draws no frames. */
const FRAME_TIMEOUT_MS = 100;

/** Shared by everything that waits for the same frame. */
let nextFrame: Promise<void> | undefined;

async function requestFrame(): Promise<void> {
  await new Promise((resolve) => {
    requestAnimationFrame(resolve);
    setTimeout(resolve, FRAME_TIMEOUT_MS);
  });
  nextFrame = undefined;
  // An animation frame callback runs before its frame is drawn.
  await waitForDelay(0);
}

/** Resolves after the next frame, so that the work which follows does not delay that frame. */
export function waitForFrame(): Promise<void> {
  nextFrame ??= requestFrame();
  return nextFrame;
}
