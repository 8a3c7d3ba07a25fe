import { createContext, useContext } from 'react';
import type { SheetProps } from '@/lib/features';
import type { ControlIconName, SubjectIconName } from '@/lib/icons';

export interface Toast {
  message: string;
  isError?: boolean;
  icon?: ControlIconName;
  action?: { label: string; onPress: () => void };
}

export interface ConfirmRequest {
  icon: SubjectIconName;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Overlays {
  openSheet: <Name extends keyof SheetProps>(name: Name, props: SheetProps[Name]) => void;
  closeAllSheets: () => void;
  showToast: (toast: Toast) => void;
  requestConfirmation: (request: ConfirmRequest) => Promise<boolean>;
}

export const OverlaysContext = createContext<Overlays | undefined>(undefined);
export const CloseSheetContext = createContext<(() => void) | undefined>(undefined);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error('useOverlays was called outside OverlaysContext');
  return overlays;
}

/** Returns the function that closes the enclosing sheet. */
export function useCloseSheet(): () => void {
  const closeSheet = useContext(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet was called outside a sheet');
  return closeSheet;
}
