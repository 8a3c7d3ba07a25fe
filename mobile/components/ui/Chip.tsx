import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { MIN_TOUCH_SIZE, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { SubjectIconName } from '@/lib/icons';
import { SubjectIcon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: SubjectIconName;
  tone?: Tone;
}

interface ChipProps extends Omit<Option<never>, 'value'> {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  tone,
  role = 'button',
  isSelected = false,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'muted';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <SubjectIcon name={icon} size={16} color={color} tone={isSelected ? undefined : tone} />}
        <Typography variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

export interface SelectorProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice filter that scrolls sideways, past the page's padding to the screen's edges. */
export function ChipFilter<Value>({ label, options, value, onChange }: SelectorProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

/** Lays chips out over as many lines as they need. */
export function ChipGroup({
  label,
  role = 'group',
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}): ReactNode {
  return (
    <View role={role} aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: 240, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: ROW_GAP,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  // In a browser, the empty transform replaces the one that gives a scroll view its own compositor layers.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md, transform: [] },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
