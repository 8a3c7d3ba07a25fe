import { useCallback, useEffect, useRef } from 'react';

/** Signals for one transfer at a time. The current one aborts on `cancelTransfer` and on unmount. */
export function useCancellation(): { createSignal: () => AbortSignal; cancelTransfer: () => void } {
  const controller = useRef<AbortController>(undefined);
  const cancelTransfer = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancelTransfer, [cancelTransfer]);

  function createSignal(): AbortSignal {
    cancelTransfer();
    controller.current = new AbortController();
    return controller.current.signal;
  }

  return { createSignal, cancelTransfer };
}
