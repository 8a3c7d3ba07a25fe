import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { ControlIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Positioned over the top-right corner of its parent. */
export function RemoveMark({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={styles.mark}>
        <ControlIcon name="close" color="onHero" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  mark: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
}));
