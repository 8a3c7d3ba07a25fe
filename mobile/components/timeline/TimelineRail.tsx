import { mapValues } from '@pawmanac/core/collections';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { SubjectIconName } from '@/lib/icons';
import { SubjectIcon } from '../ui/Icon';

const NODE_SIZE = 34;

/** A row's part of the vertical line, with a ringed icon on it. */
export const TimelineRail = memo(function TimelineRail({
  icon,
  tone,
}: {
  icon: SubjectIconName;
  tone: Tone;
}): ReactNode {
  const styles = useStyles();
  const toneStyles = useToneStyles();
  return (
    <View style={styles.rail}>
      <View style={styles.line} />
      <View style={[styles.node, toneStyles[tone]]}>
        <SubjectIcon name={icon} tone={tone} size={17} />
      </View>
    </View>
  );
});

const useToneStyles = createStyles(({ tones }) =>
  mapValues(tones, ({ foreground, background }) => ({
    borderColor: foreground,
    backgroundColor: background,
  })),
);

const useStyles = createStyles(({ colors }) => ({
  rail: { alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.border },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    marginTop: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
}));
