import { DOCUMENT_MIME_TYPE, type Attachment } from '@pawmanac/core/media/keys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceFiles } from '@/services/files/deviceFiles';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';

interface DocumentOpener {
  title: string;
  isOpening: boolean;
  /** Downloads the PDF if needed and passes it to the system. */
  openDocument: () => Promise<void>;
}

export function useOpenDocument({ key, localUri, name }: Attachment): DocumentOpener {
  const { t } = useTranslation();
  const { mediaFiles } = useSession();
  const { showToast } = useOverlays();
  const [isOpening, setIsOpening] = useState(false);
  const title = name || t('documents.untitled');

  async function openDocument(): Promise<void> {
    setIsOpening(true);
    try {
      const uri = localUri ?? (await mediaFiles.resolveUri(key, 'full'));
      await deviceFiles.shareFile(uri, { fileName: `${title}.pdf`, mimeType: DOCUMENT_MIME_TYPE });
    } catch {
      showToast({ message: t('documents.openFailed'), isError: true });
    }
    setIsOpening(false);
  }

  return { title, isOpening, openDocument };
}
