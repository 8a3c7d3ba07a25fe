import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hideable } from '@/hooks/forms/useSheetForm';
import { useUrgentState } from '@/hooks/useUrgentState';

/** Fills its parent. Hiding it renders none of `children`, so it is much cheaper than unmounting them. */
export function HideableView({ ref, children }: { ref?: Ref<Hideable>; children: ReactNode }): ReactNode {
  const [isHidden, setIsHidden] = useUrgentState(false);
  useImperativeHandle(ref, () => ({ hide: () => setIsHidden(() => true) }), [setIsHidden]);
  return (
    // A flattened view that gains an opacity would move its children to a new native parent.
    <View collapsable={false} style={[styles.view, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 }, hidden: { opacity: 0 } });
