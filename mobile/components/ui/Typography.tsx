import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName, Tone } from '@/constants/themes';
import { TEXT_VARIANTS } from '@/constants/tokens';
import { useTextColorStyle } from './textColors';

interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  /** Overrides `color` with a subject's colour. */
  tone?: Tone;
  isCentered?: boolean;
}

export const Typography = memo(function Typography({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const colorStyle = useTextColorStyle(color, tone);
  return <Text {...textProps} style={[styles[variant], isCentered && styles.centered, colorStyle, style]} />;
});

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
