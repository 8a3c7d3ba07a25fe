import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { SelectorProps } from './Chip';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** With `isTabList` the segments switch views; otherwise they choose a value. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  isTabList,
}: SelectorProps<Value> & { isTabList?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const state = isTabList
          ? ({ role: 'tab', 'aria-selected': isSelected } as const)
          : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={String(option.value)}
            {...state}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography variant="label" color={isSelected ? 'accent' : 'muted'} isCentered>
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.md, backgroundColor: colors.track },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.track,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.surface },
}));
