import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { ControlIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface CurrencyOptionProps {
  currency: string;
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CurrencyOption({ currency, name, isSelected, onPress }: CurrencyOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={currency}
      accessibilityHint={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Typography variant="strong" color={isSelected ? 'accent' : 'text'} style={styles.code}>
        {currency}
      </Typography>
      <Typography style={styles.name}>{name}</Typography>
      {isSelected && <ControlIcon name="checkmark" color="accent" size={20} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: ROW_GAP,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  selected: { backgroundColor: colors.tint },
  code: { minWidth: 40 },
  name: { flex: 1 },
}));
