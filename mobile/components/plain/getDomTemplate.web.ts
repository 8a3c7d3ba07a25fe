import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Role, StyleProp, TextStyle, ViewStyle } from 'react-native';
import { unstable_createElement as createDomElement } from 'react-native-web';

type Style = StyleProp<TextStyle | ViewStyle>;

const createCachedElement = weakMapMemoize((role: Role | undefined, ...styles: Style[]) =>
  createDomElement('div', { role, style: styles }),
);

/**
 * An empty element with the tag and attributes that react-native-web gives `role` and `styles`. It is cached by the
 * identity of the style objects, so those from a style sheet are resolved once.
 */
export function getDomTemplate(role: Role | undefined, styles: Style[]): ReturnType<typeof createDomElement> {
  return createCachedElement(role, ...(styles.flat().filter(Boolean) as Style[]));
}
