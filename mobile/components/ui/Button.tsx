import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated } from 'react-native';
import type { ColorName } from '@/constants/themes';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { ControlIconName } from '@/lib/icons';
import { playTapFeedback } from '@/services/haptics/playTapFeedback';
import { ControlIcon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  primary: 'onBrand',
  secondary: 'accent',
  neutral: 'text',
  plain: 'accent',
  danger: 'onError',
  dangerSoft: 'error',
} satisfies Record<string, ColorName>;
const PRESSED_SCALE = 0.96;

interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where several buttons share a `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: ControlIconName;
  /** A pill for rows and section headers. */
  isCompact?: boolean;
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const color = CONTENT_COLORS[variant];

  function animateScale(toValue: number): void {
    if (!isMotionReduced) Animated.spring(scale, { toValue, speed: 40, useNativeDriver: true }).start();
  }

  function handlePress(): void {
    if (isBusy) return;
    playTapFeedback();
    onPress();
  }

  return (
    <Animated.View style={[isFlexible && styles.flexible, { transform: [{ scale }] }]}>
      <Touchable
        label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isDisabled}
        onPress={handlePress}
        onPressIn={() => animateScale(PRESSED_SCALE)}
        onPressOut={() => animateScale(1)}
        style={[
          styles.button,
          styles[variant],
          isCompact && styles.compact,
          isFlexible && styles.narrowPadding,
        ]}
      >
        {isBusy ? <Spinner color={color} /> : icon && <ControlIcon name={icon} color={color} size={18} />}
        <Typography variant={isCompact ? 'label' : 'strong'} color={color} isCentered style={styles.label}>
          {label}
        </Typography>
      </Touchable>
    </Animated.View>
  );
}

function Spinner({ color }: { color: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}

const useStyles = createStyles(({ colors, tones }) => ({
  flexible: { flex: 1 },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, paddingHorizontal: 14, borderRadius: RADIUS.pill },
  narrowPadding: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.tint },
  neutral: { backgroundColor: colors.track },
  plain: {},
  danger: { backgroundColor: colors.error },
  dangerSoft: { backgroundColor: tones.danger.background },
}));
