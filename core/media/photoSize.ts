import { LIMITS } from '../limits';

export interface PixelSize {
  width: number;
  height: number;
}

/** Scales the longest edge down to the photo limit; never enlarges. */
export function fitPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LIMITS.photoEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
