import { waitForDelay } from '../async';

const CHUNK_SIZE = 1000;

/** Yields to the event loop between chunks, so that the screen stays responsive. Rejects once `signal` aborts. */
export async function processInChunks<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[]) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) await waitForDelay(0);
    if (signal?.aborted) throw new Error(`processing was aborted at index ${startIndex}`);
    await processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE));
  }
}

export function forEachInChunks<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  return processInChunks(items, (chunk) => chunk.forEach(processItem), signal);
}
