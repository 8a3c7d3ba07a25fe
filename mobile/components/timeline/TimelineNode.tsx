import { mapValues } from '@pawmanac/core/collections';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { SubjectIconName } from '@/lib/icons';
import { PlainView } from '../plain/PlainView';
import { SubjectIcon } from '../ui/Icon';

export const NODE_SIZE = 34;

/** The ringed icon on the vertical line. */
export const TimelineNode = memo(function TimelineNode({
  icon,
  tone,
}: {
  icon: SubjectIconName;
  tone: Tone;
}): ReactNode {
  const toneStyles = useToneStyles();
  return (
    <PlainView style={[styles.node, toneStyles[tone]]}>
      <SubjectIcon name={icon} tone={tone} size={17} />
    </PlainView>
  );
});

const useToneStyles = createStyles(({ tones }) =>
  mapValues(tones, ({ foreground, background }) => ({
    borderColor: foreground,
    backgroundColor: background,
  })),
);

const styles = StyleSheet.create({
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    marginTop: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
