import { LIMITS } from '@pawmanac/core/limits';
import { createMediaKey, getPosterKey, type Attachment } from '@pawmanac/core/media/keys';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickVideo, type PickedVideo, type VideoSource } from '@/services/video/pickVideo';
import { useSession } from '../useSession';

export interface VideoPicker {
  /** True until the picked video is compressed; a form should not save yet. */
  isBusy: boolean;
  /** Defined during compression. */
  progressPercent: number | undefined;
  problem: string | undefined;
  /** Resolves to the video and its poster, or to an empty list. */
  pickAttachments: (source: VideoSource) => Promise<Attachment[]>;
  cancelCompression: () => void;
}

export function useVideoPicker(): VideoPicker {
  const { t } = useTranslation();
  const { credentials, createId } = useSession();
  const [isBusy, setIsBusy] = useState(false);
  const [progressPercent, setProgressPercent] = useState<number>();
  const [problem, setProblem] = useState<PickedVideo['problem']>();
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  async function pickAttachments(source: VideoSource): Promise<Attachment[]> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setIsBusy(true);
    setProblem(undefined);
    const picked = await pickVideo(source, {
      signal,
      onProgress: (fraction) => setProgressPercent(Math.round(fraction * 100)),
    }).catch((): PickedVideo => ({ problem: 'unreadable' }));
    setIsBusy(false);
    setProgressPercent(undefined);
    if (signal.aborted) return [];
    setProblem(picked.problem);
    if (!picked.video) return [];
    const key = createMediaKey(credentials.user.id, createId(), 'video');
    // Uploads start in this order, so other devices get the small poster first.
    return [
      { key: getPosterKey(key), localUri: picked.video.posterUri },
      { key, localUri: picked.video.videoUri },
    ];
  }

  return {
    isBusy,
    progressPercent,
    problem: problem && t(`video.problems.${problem}`, { limit: LIMITS.videoSeconds }),
    pickAttachments,
    cancelCompression: () => abortController.current?.abort(),
  };
}
