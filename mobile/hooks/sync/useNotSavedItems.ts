import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import { joinDetails } from '@/lib/format';
import { describeRefusal } from '@/lib/sync/describeRefusal';
import { removeUpload, retryUpload } from '@/redux/sync/uploads';
import { discardRefusal, retryRefusal } from '@/redux/sync/writeQueue';
import { usePets } from '../useEntities';
import { useOverlays } from '../useOverlays';
import { useSession, useStoreSelector } from '../useSession';

export interface NotSavedItem {
  id: string;
  title: string;
  content: string;
  mediaKeys: string[];
  reason: string;
  dependentCount: number;
  retry: () => void;
  discard: () => void;
}

export function useNotSavedItems(): NotSavedItem[] {
  const { t } = useTranslation();
  const session = useSession();
  const pets = usePets();
  const { requestConfirmation, showToast } = useOverlays();
  const { refusals, uploads } = useStoreSelector((state) => state.queue);

  function createActions(
    retry: () => Promise<void>,
    discard: () => Promise<void>,
  ): Pick<NotSavedItem, 'retry' | 'discard'> {
    const showError = (error: unknown): void => showToast({ message: describeError(error), isError: true });
    async function confirmAndDiscard(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        icon: 'delete',
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('actions.discard'),
        isDestructive: true,
      });
      if (isConfirmed) await discard();
    }
    return {
      retry: () => void retry().catch(showError),
      discard: () => void confirmAndDiscard().catch(showError),
    };
  }

  const refusedWrites = refusals.map((refusal) => {
    const { kind, content, mediaKeys } = describeRefusal(refusal);
    const { id, space } = refusal.cause.mutation;
    return {
      id,
      title: joinDetails([t(`sync.change.${kind}`), pets.find((pet) => pet.id === space)?.name]),
      content,
      mediaKeys,
      reason: describeError(refusal.error),
      dependentCount: refusal.entries.length - 1,
      ...createActions(
        () => retryRefusal(session, refusal),
        () => discardRefusal(session, refusal),
      ),
    };
  });
  const refusedUploads = uploads
    .filter(({ error }) => error)
    .map((upload) => ({
      id: upload.key,
      title: t('sync.change.file'),
      content: '',
      mediaKeys: [upload.key],
      reason: describeError(upload.error),
      dependentCount: 0,
      ...createActions(
        () => retryUpload(session, upload),
        () => removeUpload(session, upload),
      ),
    }));
  return [...refusedWrites, ...refusedUploads];
}
