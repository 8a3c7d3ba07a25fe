import { useContext, useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import { IsCoveredContext } from './Coverable';
import type { ModalLayerProps } from './layerContract';

/** One above react-native-web's `Modal`. */
const TOP_LAYER_STYLE = { position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10_000 } as const;

/** `Modal` traps the focus and handles the Escape key. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  // `Modal` reads the opener in an effect, by which time a field with `autoFocus` has the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  // `Modal` renders in a portal, outside the element that `Coverable` hides.
  const isCovered = useContext(IsCoveredContext);
  return (
    <Modal transparent aria-hidden={isCovered} aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(<div style={TOP_LAYER_STYLE}>{children}</div>, document.body);
}
