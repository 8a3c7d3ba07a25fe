import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlainViewProps } from './contract';
import { getDomTemplate } from './getDomTemplate.web';

/** Skips the event, layout and ref hooks that react-native-web's `View` runs on every render. */
export function PlainView({ style, testID, children }: PlainViewProps): ReactNode {
  const { props } = getDomTemplate(undefined, [styles.view, style]);
  return (
    <div {...props} data-testid={testID}>
      {children}
    </div>
  );
}

/** Where React Native's layout defaults differ from a browser's. */
const styles = StyleSheet.create({
  view: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    position: 'relative',
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    borderStyle: 'solid',
    borderWidth: 0,
  },
});
