import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** Values above 1 fill the bar. */
  fraction: number;
  isOnHero?: boolean;
}

export function ProgressBar({ label, fraction, isOnHero }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: isOnHero ? colors.heroLine : colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: isOnHero ? colors.onHero : colors.brand },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' } });
