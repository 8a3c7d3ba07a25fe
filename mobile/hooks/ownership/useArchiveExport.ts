import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { SECOND_MS } from '@pawmanac/core/limits';
import { useState } from 'react';
import { archiveTransfer } from '@/services/archive/archiveTransfer';
import { useSession } from '../useSession';
import { useCancellation } from './useCancellation';

const SYNC_TIMEOUT_MS = 20 * SECOND_MS;

interface ArchiveExport {
  status: 'idle' | 'exporting' | 'done' | 'failed';
  byteCount: number;
  exportArchive: () => Promise<void>;
  cancelExport: () => void;
}

export function useArchiveExport(): ArchiveExport {
  const session = useSession();
  const { createSignal, cancelTransfer } = useCancellation();
  const [status, setStatus] = useState<ArchiveExport['status']>('idle');
  const [byteCount, setByteCount] = useState(0);

  async function exportArchive(): Promise<void> {
    const signal = createSignal();
    setByteCount(0);
    setStatus('exporting');
    try {
      // The server builds the archive, so this device's queued writes are sent first.
      await session.syncNow(SYNC_TIMEOUT_MS);
      await archiveTransfer.downloadArchive(`pawmanac-${toCalendarDate(Date.now())}.zip`, {
        api: session.api,
        token: session.credentials.token,
        signal,
        onProgress: setByteCount,
      });
      setStatus('done');
    } catch {
      if (!signal.aborted) setStatus('failed');
    }
  }

  function cancelExport(): void {
    cancelTransfer();
    setStatus('idle');
  }

  return { status, byteCount, exportArchive, cancelExport };
}
