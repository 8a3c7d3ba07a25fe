import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, Tone } from '@/constants/themes';
import { TEXT_VARIANTS } from '@/constants/tokens';
import type { PlainTextProps } from '../plain/contract';
import { PlainText } from '../plain/PlainText';
import { useTextColorStyle } from './textColors';

interface TypographyProps extends PlainTextProps {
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
  return (
    <PlainText {...textProps} style={[styles[variant], isCentered && styles.centered, colorStyle, style]} />
  );
});

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
