import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

const getSpacingStyle = weakMapMemoize(
  (gap: number, alignItems: ViewStyle['alignItems']) =>
    StyleSheet.create({ spacing: { gap, alignItems } }).spacing,
);

export function Column({ gap = ROW_GAP, align, isFlexible, style, ...viewProps }: LayoutProps): ReactNode {
  return <View {...viewProps} style={[getSpacingStyle(gap, align), isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = SPACING.sm,
  align = 'center',
  isWrapping,
  style,
  ...layoutProps
}: LayoutProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
