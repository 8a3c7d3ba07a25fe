import { LIMITS, MEGABYTE } from '@pawmanac/core/limits';
import { hasPdfSignature } from '@pawmanac/core/media/document';
import { createMediaKey, DOCUMENT_MIME_TYPE, type Attachment } from '@pawmanac/core/media/keys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceFiles } from '@/services/files/deviceFiles';
import { pickDocument } from '@/services/files/pickDocument';
import { useSession } from '../useSession';

interface DocumentPicker {
  problem: string | undefined;
  /** Resolves to the picked PDF, or to an empty list. */
  pickAttachments: () => Promise<Attachment[]>;
}

interface PickedPdf {
  file?: { uri: string; name: string };
  problem?: 'tooLarge' | 'unreadable';
}

/** Applies the server's checks now, while the user can still choose another file. */
async function pickPdf(): Promise<PickedPdf> {
  const file = await pickDocument([DOCUMENT_MIME_TYPE]);
  if (!file) return {};
  if ((file.size ?? 0) > LIMITS.documentBytes) return { problem: 'tooLarge' };
  return hasPdfSignature(await deviceFiles.readBytes(file.uri)) ? { file } : { problem: 'unreadable' };
}

export function useDocumentPicker(): DocumentPicker {
  const { t } = useTranslation();
  const { credentials, createId } = useSession();
  const [problem, setProblem] = useState<PickedPdf['problem']>();

  async function pickAttachments(): Promise<Attachment[]> {
    const picked = await pickPdf().catch((): PickedPdf => ({ problem: 'unreadable' }));
    setProblem(picked.problem);
    if (!picked.file) return [];
    const key = createMediaKey(credentials.user.id, createId(), 'document');
    const name = picked.file.name.replace(/\.pdf$/i, '').slice(0, LIMITS.nameLength);
    return [{ key, localUri: picked.file.uri, name }];
  }

  return {
    problem: problem && t(`documents.problems.${problem}`, { limit: LIMITS.documentBytes / MEGABYTE }),
    pickAttachments,
  };
}
