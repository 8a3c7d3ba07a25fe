import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Whether a list is scrolled to its top, and the `onScroll` handler that tracks it. */
export function useIsAtTop(): [boolean, ScrollHandler] {
  const [isAtTop, setIsAtTop] = useState(true);
  const handleScroll = useCallback<ScrollHandler>(
    ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0),
    [],
  );
  return [isAtTop, handleScroll];
}
