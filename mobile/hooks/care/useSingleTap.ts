import { useRef } from 'react';

const DOUBLE_TAP_MS = 600;

/** Wraps a one-tap action that creates a row, so that a double tap creates one. */
export function useSingleTap(action: () => void): () => void {
  const lastTapAt = useRef(-Infinity);
  return () => {
    const now = performance.now();
    if (now - lastTapAt.current < DOUBLE_TAP_MS) return;
    lastTapAt.current = now;
    action();
  };
}
