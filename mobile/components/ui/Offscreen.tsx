import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps `children` mounted while `isHidden`, without taking any space. */
export function Offscreen({ isHidden, children }: { isHidden: boolean; children: ReactNode }): ReactNode {
  return <View style={isHidden && styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
