import type { TextProps, ViewProps } from 'react-native';

export type PlainViewProps = Pick<ViewProps, 'children' | 'style' | 'testID'>;

export type PlainTextProps = Pick<
  TextProps,
  | 'adjustsFontSizeToFit'
  | 'allowFontScaling'
  | 'aria-hidden'
  | 'aria-live'
  | 'children'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'role'
  | 'selectable'
  | 'style'
  | 'testID'
>;
