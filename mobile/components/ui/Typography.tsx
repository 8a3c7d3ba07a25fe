import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName, Tone } from '@/constants/themes';
import { TEXT_VARIANTS } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  /** Overrides `color` with a subject's colour. */
  tone?: Tone;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        isCentered && styles.centered,
        { color: tone ? tones[tone].foreground : colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
