import { copyPreviousDiary } from '@/redux/sync/previousDiary';
import { useEffect, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import type { Session } from '@/redux/session';
import type { PreviousDiary } from '@/redux/sync/previousDiary';
import { findPreviousAccount, removeExpiredAccount, type ExpiredAccount } from '@/services/expiredAccounts';
import { openMediaFiles } from '@/services/media/openMediaFiles';
import { openStorage } from '@/services/storage/openStorage';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';

interface PreviousDiaryOffer {
  email: string;
  isTransferring: boolean;
  transfer: () => void;
  discard: () => void;
}

async function openPreviousDiary({ api, credentials }: Session, userId: string): Promise<PreviousDiary> {
  return {
    userId,
    storage: await openStorage(userId),
    mediaFiles: openMediaFiles({ userId, apiUrl: api.getUri(), token: credentials.token }),
  };
}

async function deletePreviousDiary({ userId, storage, mediaFiles }: PreviousDiary): Promise<void> {
  await Promise.all([storage.destroy(), mediaFiles.destroy()]);
  await removeExpiredAccount(userId);
}

async function transferPreviousDiary(session: Session, userId: string): Promise<void> {
  // Loaded on demand, because it imports every entity schema.
  const previous = await openPreviousDiary(session, userId);
  await copyPreviousDiary(session, previous).finally(() => previous.storage.close());
  await deletePreviousDiary(previous);
}

/** Defined while the device holds a diary that the user's address had under another user id. */
export function usePreviousDiary(): PreviousDiaryOffer | undefined {
  const { t } = useTranslation();
  const session = useSession();
  const { requestConfirmation, showToast } = useOverlays();
  const [account, setAccount] = useState<ExpiredAccount>();
  const [isTransferring, startTransfer] = useTransition();

  useEffect(() => {
    // If the list cannot be read, the offer is made at the next start.
    findPreviousAccount(session.credentials.user).then(
      (found) => found && setAccount(found),
      () => undefined,
    );
  }, [session]);

  if (!account) return undefined;
  const showError = (error: unknown): void => showToast({ message: describeError(error), isError: true });

  async function transferDiary(userId: string): Promise<void> {
    await transferPreviousDiary(session, userId);
    setAccount(undefined);
    showToast({ message: t('recovery.previousDiary.transferred') });
  }

  async function confirmAndDiscard(userId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'delete',
      title: t('recovery.previousDiary.discardTitle'),
      message: t('recovery.previousDiary.discardMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePreviousDiary(await openPreviousDiary(session, userId));
    setAccount(undefined);
  }

  return {
    email: account.email,
    isTransferring,
    transfer: () => startTransfer(() => transferDiary(account.id).catch(showError)),
    discard: () => void confirmAndDiscard(account.id).catch(showError),
  };
}
