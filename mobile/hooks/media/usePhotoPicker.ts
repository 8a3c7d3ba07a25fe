import { LIMITS } from '@pawmanac/core/limits';
import { createMediaKey, type Attachment } from '@pawmanac/core/media/keys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhotos, type PhotoSource } from '@/services/media/pickPhotos';
import { useSession } from '../useSession';

export interface PhotoPicker {
  /** True while picked photos are being resized; a form should not save yet. */
  isBusy: boolean;
  problem: string | undefined;
  pickAttachments: (source: PhotoSource, maxCount: number) => Promise<Attachment[]>;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { credentials, createId } = useSession();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function pickAttachments(source: PhotoSource, maxCount: number): Promise<Attachment[]> {
    setIsBusy(true);
    const picked = await pickPhotos(source, maxCount).catch(() => ({
      uris: [],
      problem: 'unreadable' as const,
    }));
    setIsBusy(false);
    setProblem(picked.problem && t(`photos.problems.${picked.problem}`, { limit: LIMITS.photosPerEntry }));
    return picked.uris.map((localUri) => ({
      key: createMediaKey(credentials.user.id, createId(), 'photo'),
      localUri,
    }));
  }

  return { isBusy, problem, pickAttachments };
}
