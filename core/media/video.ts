import { LIMITS } from '../limits';
import type { PixelSize } from './photoSize';

/** A recording that the camera stops at the limit overruns it by a few frames. */
const DURATION_TOLERANCE_SECONDS = 0.5;
const LONG_EDGE_PIXELS = (LIMITS.videoShortEdgePixels * 16) / 9;

export function isVideoTooLong(durationSeconds: number): boolean {
  return durationSeconds > LIMITS.videoSeconds + DURATION_TOLERANCE_SECONDS;
}

/** H.264 requires even dimensions. */
function roundToEven(pixels: number): number {
  return Math.max(2, Math.floor(Math.round(pixels) / 2) * 2);
}

/** Scales down to fit 720p in either orientation; never enlarges. */
export function fitVideoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(
    1,
    LIMITS.videoShortEdgePixels / Math.min(width, height),
    LONG_EDGE_PIXELS / Math.max(width, height),
  );
  return { width: roundToEven(width * scale), height: roundToEven(height * scale) };
}
