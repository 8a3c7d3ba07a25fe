declare module 'react-native-web' {
  import type { HTMLAttributes, ReactElement } from 'react';
  import type { Role, StyleProp, TextStyle, ViewStyle } from 'react-native';

  /** Creates a DOM element from React Native's accessibility and style props. */
  export function unstable_createElement(
    tagName: string,
    props: { role: Role | undefined; style: StyleProp<TextStyle | ViewStyle> },
  ): ReactElement<HTMLAttributes<HTMLElement>, 'div'>;
}
