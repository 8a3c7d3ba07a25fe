import type { Write } from '@pawmanac/core/sync/protocol';
import { buildDelete, buildRestore, type EntityRef } from '@pawmanac/core/sync/writes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import { enqueueWrites, type WriteOptions } from '@/redux/sync/writeQueue';
import { useOverlays } from './useOverlays';
import { useSession } from './useSession';

interface Writes {
  createId: () => string;
  /** For forms: rejects if the device cannot store the writes, so that the form keeps its content. */
  saveWrites: (writes: readonly Write[], options?: WriteOptions) => Promise<void>;
  /** For one-tap actions: reports a failure in a toast and resolves to false. */
  trySaveWrites: (writes: readonly Write[], options?: WriteOptions) => Promise<boolean>;
  deleteWithUndo: (refs: readonly EntityRef[], message: string) => Promise<void>;
}

export function useWrites(): Writes {
  const session = useSession();
  const { showToast } = useOverlays();
  const { t } = useTranslation();

  return useMemo(() => {
    const trySaveWrites: Writes['trySaveWrites'] = async (writes, options) => {
      try {
        await enqueueWrites(session, writes, options);
        return true;
      } catch (error) {
        showToast({ message: describeError(error), isError: true });
        return false;
      }
    };
    return {
      createId: session.createId,
      saveWrites: (writes, options) => enqueueWrites(session, writes, options),
      trySaveWrites,
      async deleteWithUndo(refs, message) {
        if (!(await trySaveWrites(refs.map(buildDelete)))) return;
        showToast({
          message,
          action: { label: t('actions.undo'), onPress: () => void trySaveWrites(refs.map(buildRestore)) },
        });
      },
    };
  }, [session, showToast, t]);
}
