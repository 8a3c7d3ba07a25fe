import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

/** Cards are designed at this width and scaled to the preview's or the export's. */
export const CARD_WIDTH = 360;

const UNITLESS_PROPERTIES = ['flex', 'flexGrow', 'flexShrink'];
const SHORT_NAME_LENGTH = 10;
const MIN_NAME_SCALE = 0.45;
const NAME_LINE_HEIGHT = 1.25;

/** Multiplies every length by `scale`. Unlike a transform, this keeps enlarged text sharp. */
export function scaleStyle<Style extends ViewStyle | TextStyle>(
  style: StyleProp<Style>,
  scale: number,
): Style {
  const entries = Object.entries(StyleSheet.flatten(style) ?? {}).map(([property, value]) => {
    const isLength = typeof value === 'number' && !UNITLESS_PROPERTIES.includes(property);
    return [property, isLength ? value * scale : value];
  });
  return Object.fromEntries(entries) as Style;
}

/** Shrinks a long name so that it covers about the same area as a short one at `maxFontSize`. */
export function fitNameStyle(name: string, maxFontSize: number): TextStyle {
  const nameScale = Math.sqrt(SHORT_NAME_LENGTH / Math.max(name.length, SHORT_NAME_LENGTH));
  const fontSize = maxFontSize * Math.max(nameScale, MIN_NAME_SCALE);
  return { fontSize, lineHeight: fontSize * NAME_LINE_HEIGHT };
}
