import { memo, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { ControlIconName } from '@/lib/icons';
import { ControlIcon } from './Icon';
import { Tag } from './Tag';

interface InputFrameProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputFrame({ hasError, isFocused, children }: InputFrameProps): ReactNode {
  const styles = useStyles();
  const focusedStyle = hasError ? styles.invalidFocused : styles.focused;
  return (
    <View style={[styles.frame, hasError && styles.invalid, isFocused && focusedStyle]}>{children}</View>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  icon?: ControlIconName;
  unit?: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, icon, unit, hasError, onBlur, ...inputProps }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      {icon && <ControlIcon name={icon} color="muted" size={18} />}
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        // iOS scrolls a focused multiline field above the keyboard only if the field cannot scroll itself.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {unit ? <Tag label={unit} tone="neutral" /> : null}
    </InputFrame>
  );
}

interface SearchInputProps extends Pick<InputProps, 'label' | 'value' | 'ref'> {
  onChange: (query: string) => void;
}

export const SearchInput = memo(function SearchInput({
  label,
  value,
  ref,
  onChange,
}: SearchInputProps): ReactNode {
  return (
    <Input
      ref={ref}
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      clearButtonMode="while-editing"
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: ROW_GAP,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.error}` },
  // Below 16 points, Safari zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingTop: ROW_GAP, paddingBottom: ROW_GAP, textAlignVertical: 'top' },
}));
