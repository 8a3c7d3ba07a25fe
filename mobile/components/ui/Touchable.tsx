import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { getSpaceKeyProps } from './spaceKey';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** Required, so that no control is nameless to a screen reader. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      {...getSpaceKeyProps(role)}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
