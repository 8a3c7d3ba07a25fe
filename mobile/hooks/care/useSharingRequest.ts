import { SECOND_MS } from '@pawmanac/core/limits';
import { useState } from 'react';
import { describeError } from '@/lib/errors';
import type { ApiClient } from '@/services/api/client';
import { useOverlays, type ConfirmRequest } from '../useOverlays';
import { useSession } from '../useSession';

export const MEMBERSHIP_SYNC_TIMEOUT_MS = 5 * SECOND_MS;

interface SharingRequest {
  /** Sends the request, then syncs so that its effect shows. Resolves to false if it was cancelled or failed. */
  sendRequest: (
    request: (api: ApiClient) => Promise<void>,
    confirmation?: ConfirmRequest,
  ) => Promise<boolean>;
  isBusy: boolean;
}

export function useSharingRequest(): SharingRequest {
  const session = useSession();
  const { requestConfirmation, showToast } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    async sendRequest(request, confirmation) {
      if (confirmation && !(await requestConfirmation(confirmation))) return false;
      setIsBusy(true);
      try {
        // Queued writes go first: a new pet has to exist, and a leaving carer's entries would be refused afterwards.
        if (session.store.getState().queue.pending.length > 0)
          await session.syncNow(MEMBERSHIP_SYNC_TIMEOUT_MS);
        await request(session.api);
        await session.syncNow(MEMBERSHIP_SYNC_TIMEOUT_MS);
        return true;
      } catch (error) {
        showToast({ message: describeError(error), isError: true });
        return false;
      } finally {
        setIsBusy(false);
      }
    },
  };
}
