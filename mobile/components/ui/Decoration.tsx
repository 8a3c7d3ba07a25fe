import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Clips background shapes on their own layer; a browser would scroll a clipped parent that takes focus. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.layer}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
