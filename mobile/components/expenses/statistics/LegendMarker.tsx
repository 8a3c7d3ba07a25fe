import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/tokens';

export function LegendMarker({ color }: { color: string | undefined }): ReactNode {
  return <View style={[styles.marker, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ marker: { width: 12, height: 12, borderRadius: RADIUS.pill } });
