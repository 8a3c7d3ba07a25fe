import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import type { ModalLayerProps } from './layerContract';

/** A view rather than a `Modal`: iOS presents one sibling modal at a time, and a toast could not cover it. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  const requestClose = useEffectEvent(onRequestClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return (
    <View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Rendered last, so it is already above every modal layer. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
