import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type LayoutHandler = (event: LayoutChangeEvent) => void;

/** A view's height, and the `onLayout` handler that tracks it. */
export function useLayoutHeight(initialHeight: number): [number, LayoutHandler] {
  const [height, setHeight] = useState(initialHeight);
  const handleLayout = useCallback<LayoutHandler>(({ nativeEvent: { layout } }) => {
    // A view on a screen that another one covers reports 0.
    if (layout.height > 0) setHeight(layout.height);
  }, []);
  return [height, handleLayout];
}
