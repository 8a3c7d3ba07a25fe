import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureView } from '@/services/capture/captureView';
import { deviceFiles } from '@/services/files/deviceFiles';
import { useOverlays } from '../useOverlays';

interface CardExport {
  /** Attach to the view that is exported. */
  exportRef: RefObject<View | null>;
  isSharing: boolean;
  captureImage: () => Promise<string>;
  shareImage: () => Promise<void>;
}

export function useCardExport(title: string): CardExport {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const exportRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);
  const captureImage = (): Promise<string> => captureView(exportRef);

  async function shareImage(): Promise<void> {
    setIsSharing(true);
    try {
      await deviceFiles.shareFile(await captureImage(), { fileName: `${title}.png`, mimeType: 'image/png' });
    } catch {
      showToast({ message: t('petCards.shareFailed'), isError: true });
    }
    setIsSharing(false);
  }

  return { exportRef, isSharing, captureImage, shareImage };
}
