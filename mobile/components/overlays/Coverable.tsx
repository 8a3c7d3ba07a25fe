import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** True inside a sheet while another modal layer is above it. */
export const IsCoveredContext = createContext(false);

/** Hides `children` from screen readers while a modal layer is above them. */
export function Coverable({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });
