import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PageScroll } from '../ui/Page';

/** `PageScroll` for a page with text inputs. Android draws edge to edge and leaves the keyboard over the page. */
export function InputPageScroll({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTopOffset(y))}
      style={styles.fill}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset} style={styles.fill}>
        <PageScroll>{children}</PageScroll>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
