import { describeError } from '@/lib/errors';
import { useOverlays, type Toast } from '../useOverlays';

type ShowOutcome = (request: Promise<{ error?: unknown }>, successToast?: Toast) => Promise<boolean>;

/** Returns a function that shows how a mutation ended, and resolves to whether it succeeded. */
export function useRequestFeedback(): ShowOutcome {
  const { showToast } = useOverlays();
  return async (request, successToast) => {
    const { error } = await request;
    if (error) showToast({ message: describeError(error), isError: true });
    else if (successToast) showToast(successToast);
    return !error;
  };
}
