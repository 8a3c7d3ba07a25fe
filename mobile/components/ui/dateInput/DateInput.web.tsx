import { useState, type ReactNode } from 'react';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { InputFrame } from '../Input';
import type { DateInputProps } from './contract';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  width: 0,
  height: MIN_TOUCH_SIZE,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  font: '15px -apple-system, "Segoe UI", Roboto, sans-serif',
};

export function DateInput({ label, mode, value, onChange, hasError }: DateInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '2999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          ...INPUT_STYLE,
          color: value ? colors.text : colors.placeholder,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </InputFrame>
  );
}
