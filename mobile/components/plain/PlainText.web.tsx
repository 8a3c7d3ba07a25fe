import { weakMapMemoize } from '@reduxjs/toolkit';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { PlainTextProps } from './contract';
import { getDomTemplate } from './getDomTemplate.web';

/** react-native-web also compiles the CSS properties that React Native's types lack. */
function createCssStyle(properties: CSSProperties): TextStyle {
  return StyleSheet.create({ style: properties as TextStyle }).style;
}

/** Where React Native's text defaults differ from a browser's. */
const TEXT_STYLE = createCssStyle({
  position: 'relative',
  boxSizing: 'border-box',
  margin: 0,
  fontFamily: 'System',
  textAlign: 'initial',
  whiteSpace: 'pre-wrap',
  overflowWrap: 'break-word',
});

const getLineLimitStyle = weakMapMemoize((lineCount: number) =>
  createCssStyle({
    maxWidth: '100%',
    overflow: 'clip',
    ...(lineCount === 1
      ? { minWidth: 0, whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lineCount }),
  }),
);

const getSelectionStyle = weakMapMemoize((isSelectable: boolean) =>
  createCssStyle({ userSelect: isSelectable ? 'text' : 'none' }),
);

/** Skips the hooks and context providers that react-native-web's `Text` runs on every render. */
export function PlainText(props: PlainTextProps): ReactNode {
  const { role, style, numberOfLines, selectable } = props;
  const template = getDomTemplate(role, [
    TEXT_STYLE,
    numberOfLines ? getLineLimitStyle(numberOfLines) : undefined,
    selectable === undefined ? undefined : getSelectionStyle(selectable),
    style,
  ]);
  return (
    <template.type
      {...template.props}
      dir="auto"
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      data-testid={props.testID}
    >
      {props.children}
    </template.type>
  );
}
