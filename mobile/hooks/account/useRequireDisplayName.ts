import { useOverlays } from '../useOverlays';
import { useStoreSelector } from '../useSession';

/** Returns a function that runs `action`, after asking for a display name if the user has none. */
export function useRequireDisplayName(): (action: () => void) => void {
  const hasDisplayName = useStoreSelector((state) => state.account.user.displayName !== '');
  const { openSheet } = useOverlays();
  return (action) => (hasDisplayName ? action() : openSheet('displayName', { onSaved: action }));
}
