import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import type { ArchivePreview, ImportResult } from '@pawmanac/core/archive/protocol';
import { useState } from 'react';
import { describeArchiveError } from '@/lib/ownership/describeArchiveError';
import { importUploadedArchive } from '@/services/api/archive';
import { RequestError } from '@/services/api/client';
import { archiveTransfer } from '@/services/archive/archiveTransfer';
import { ZIP_MIME_TYPE } from '@/services/archive/contract';
import { pickDocument } from '@/services/files/pickDocument';
import { useSession } from '../useSession';
import { useCancellation } from './useCancellation';

/** The second is the type that Windows, and some Android document providers, give to a ZIP file. */
const PICKED_MIME_TYPES = [ZIP_MIME_TYPE, 'application/x-zip-compressed'];

type ImportState =
  | { step: 'choose'; error?: string }
  | { step: 'uploading' }
  | { step: 'preview'; preview: ArchivePreview; isImporting?: boolean; error?: string }
  | { step: 'done'; result: ImportResult };

interface ArchiveImport {
  state: ImportState;
  /** Of the upload or the import, from 0 to 1. */
  progress: number;
  chooseArchive: () => Promise<void>;
  importArchive: (preview: ArchivePreview, petIds: readonly string[]) => Promise<void>;
  resetImport: () => void;
}

export function useArchiveImport(): ArchiveImport {
  const { api, credentials } = useSession();
  const { createSignal, cancelTransfer } = useCancellation();
  const [state, setState] = useState<ImportState>({ step: 'choose' });
  const [progress, setProgress] = useState(0);

  async function chooseArchive(): Promise<void> {
    const signal = createSignal();
    try {
      const document = await pickDocument(PICKED_MIME_TYPES);
      if (!document) return;
      const { size = 0 } = document;
      if (size > ARCHIVE_LIMITS.totalBytes) throw new RequestError('too_large', `the file has ${size} bytes`);
      setProgress(0);
      setState({ step: 'uploading' });
      const preview = await archiveTransfer.uploadArchive(document, {
        api,
        token: credentials.token,
        signal,
        onProgress: (byteCount) => setProgress(size > 0 ? byteCount / size : 0),
      });
      setState({ step: 'preview', preview });
    } catch (error) {
      if (!signal.aborted) setState({ step: 'choose', error: describeArchiveError(error) });
    }
  }

  async function importArchive(preview: ArchivePreview, petIds: readonly string[]): Promise<void> {
    setProgress(0);
    setState({ step: 'preview', preview, isImporting: true });
    try {
      const result = await importUploadedArchive(api, { uploadId: preview.uploadId, petIds }, setProgress);
      setState({ step: 'done', result });
    } catch (error) {
      setState({ step: 'preview', preview, error: describeArchiveError(error) });
    }
  }

  function resetImport(): void {
    cancelTransfer();
    setState({ step: 'choose' });
  }

  return { state, progress, chooseArchive, importArchive, resetImport };
}
