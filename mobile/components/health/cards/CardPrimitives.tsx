import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { createContext, useContext, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { PRINT_COLORS } from '@/constants/printColors';
import { scaleStyle } from '@/lib/health/cardStyles';
import type { SubjectIconName } from '@/lib/icons';

export const SERIF_FONT = Platform.select({ ios: 'Georgia', android: 'serif', default: 'Georgia, serif' });

/** Points per design unit; every primitive of a card multiplies its lengths by it. */
export const CardScaleContext = createContext(1);

export function CardBox({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactNode {
  return <View style={scaleStyle(style, useContext(CardScaleContext))}>{children}</View>;
}

/** A card is a picture, so its text ignores the system's font size. */
export function CardText({ style, children }: { style?: StyleProp<TextStyle>; children: string }): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={scaleStyle<TextStyle>([styles.text, style], useContext(CardScaleContext))}
    >
      {children}
    </Text>
  );
}

export function CardIcon({
  name,
  size,
  color,
}: {
  name: SubjectIconName;
  size: number;
  color: string;
}): ReactNode {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size * useContext(CardScaleContext)}
      color={color}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', fontSize: 13, lineHeight: 18, color: PRINT_COLORS.text },
});
