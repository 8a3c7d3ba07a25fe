import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStyles, useTheme } from '@/hooks/useTheme';

interface LevelBarProps {
  /** The filled part of the width, from 0 to 1. */
  fraction: number;
  /** Target positions, from 0 to 1. */
  marks?: readonly number[];
  tone: Tone;
}

/** Decorative: the text beside it gives the same figures. */
export function LevelBar({ fraction, marks = [], tone }: LevelBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].foreground;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />
      {marks.map((mark) => (
        <View key={mark} style={[styles.mark, { left: `${mark * 100}%` }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, marginVertical: SPACING.xxs, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.heading,
  },
}));
