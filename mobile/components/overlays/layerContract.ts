import type { ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  /** Called for Android's back button, the iOS escape gesture and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}
