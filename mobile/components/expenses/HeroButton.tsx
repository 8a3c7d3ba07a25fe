import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { ControlIconName } from '@/lib/icons';
import { ControlIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface HeroButtonProps {
  label: string;
  icon: ControlIconName;
  onPress: () => void;
}

/** A translucent button on a hero card; buttons in a row share its width. */
export function HeroButton({ label, icon, onPress }: HeroButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <ControlIcon name={icon} color="onHero" size={16} />
      <Typography variant="label" color="onHero" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.heroTile,
  },
  label: { flexShrink: 1 },
}));
