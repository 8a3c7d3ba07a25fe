import type { SheetProps } from '@/lib/features';
import { useRequireDisplayName } from '../account/useRequireDisplayName';
import { useOverlays } from '../useOverlays';

export function useOpenComposer(): (props: SheetProps['composer']) => void {
  const { openSheet } = useOverlays();
  const requireDisplayName = useRequireDisplayName();
  return (props) => requireDisplayName(() => openSheet('composer', props));
}
