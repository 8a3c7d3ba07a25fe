import { mapValues } from '@pawmanac/core/collections';
import type { TextStyle } from 'react-native';
import type { ColorName, Tone } from '@/constants/themes';
import { createStyles } from '@/hooks/useTheme';

const useColorStyles = createStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
const useToneStyles = createStyles(({ tones }) =>
  mapValues(tones, ({ foreground }) => ({ color: foreground })),
);

/** The style for text or an icon in `color`, or in a subject's `tone` if one is given. */
export function useTextColorStyle(color: ColorName, tone: Tone | undefined): TextStyle {
  const colorStyles = useColorStyles();
  const toneStyles = useToneStyles();
  return tone ? toneStyles[tone] : colorStyles[color];
}
