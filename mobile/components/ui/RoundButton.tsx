import { memo, type ReactNode } from 'react';
import type { ColorName } from '@/constants/themes';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { ControlIconName } from '@/lib/icons';
import { PlainView } from '../plain/PlainView';
import { ControlIcon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ICON_COLORS = {
  hero: 'onHero',
  tinted: 'accent',
  plain: 'muted',
  floating: 'onBrand',
} satisfies Record<string, ColorName>;

interface RoundButtonProps {
  label: string;
  icon: ControlIconName;
  onPress: () => void;
  /** `floating` sits over the bottom-right corner of its parent. */
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export const RoundButton = memo(function RoundButton({
  label,
  icon,
  onPress,
  variant = 'tinted',
  badgeCount = 0,
  isDisabled,
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, styles[variant]]}>
      <ControlIcon name={icon} color={ICON_COLORS[variant]} size={variant === 'floating' ? 28 : 21} />
      {badgeCount > 0 && (
        <PlainView style={styles.badge}>
          <Typography variant="small" color="onError">
            {badgeCount}
          </Typography>
        </PlainView>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  hero: { backgroundColor: colors.heroTile, borderWidth: 1, borderColor: colors.heroLine },
  tinted: { backgroundColor: colors.tint },
  plain: {},
  floating: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    width: 56,
    height: 56,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.error,
  },
}));
