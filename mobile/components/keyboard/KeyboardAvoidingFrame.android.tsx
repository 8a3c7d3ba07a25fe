import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** Undefined while the keyboard is hidden. */
function getKeyboardTop(): number | undefined {
  return Keyboard.metrics()?.screenY;
}

/**
 * Android draws edge to edge and does not resize the window. `KeyboardAvoidingView` ignores a keyboard
 * that is already open when it mounts, and Android sends no event when only the focus moves.
 */
export function KeyboardAvoidingFrame({ style, ...viewProps }: Omit<ViewProps, 'onLayout'>): ReactNode {
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === undefined ? 0 : Math.max(0, height - keyboardTop);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
