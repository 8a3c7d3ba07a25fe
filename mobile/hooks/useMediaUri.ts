import { waitForDelay } from '@pawmanac/core/async';
import { MINUTE_MS } from '@pawmanac/core/limits';
import type { MediaSize } from '@pawmanac/core/media/keys';
import { useEffect, useState } from 'react';
import { selectIsOffline } from '@/redux/selectors/sync';
import { calculateBackoffMs } from '@/redux/sync/loops';
import { useSession, useStoreSelector } from './useSession';

/** A local URI for the file. Retries, because a row can arrive before its uploader has sent the file. */
export function useMediaUri(key: string | null | undefined, size: MediaSize): string | undefined {
  const { mediaFiles } = useSession();
  const isOffline = useStoreSelector(selectIsOffline);
  // A kept file moves to the cache when its upload is confirmed, which changes its URI.
  const isKept = useStoreSelector((state) => state.queue.uploads.some((upload) => upload.key === key));
  const [resolved, setResolved] = useState<{ key: string; uri: string }>();

  useEffect(() => {
    const controller = new AbortController();
    async function resolveWithRetry(mediaKey: string): Promise<void> {
      for (let failureCount = 1; !controller.signal.aborted; failureCount++) {
        const uri = await mediaFiles.resolveUri(mediaKey, size).catch(() => undefined);
        if (uri && !controller.signal.aborted) return setResolved({ key: mediaKey, uri });
        await waitForDelay(calculateBackoffMs(failureCount, MINUTE_MS), controller.signal);
      }
    }
    if (key) void resolveWithRetry(key);
    // Without a reason, `abort` builds an exception with a stack trace, which is slow for a list of photos.
    return () => controller.abort('superseded');
  }, [mediaFiles, key, size, isOffline, isKept]);

  return resolved && resolved.key === key ? resolved.uri : undefined;
}
