import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const ENTRY_OFFSET = 160;
const SLIDE_DURATION_MS = 180;
const MIN_DISMISS_DISTANCE = 80;

function slideToRest(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in on mount. A downward drag on the view with `dragHandlers` calls `onDismiss`. */
export function useSheetSlide(onDismiss: () => void): {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
} {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  useEffect(() => slideToRest(translateY), [translateY]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease(_event, { dy }) {
          if (dy >= MIN_DISMISS_DISTANCE) onDismiss();
          else slideToRest(translateY);
        },
        onPanResponderTerminate: () => slideToRest(translateY),
      }),
    [onDismiss, translateY],
  );
  return { translateY, dragHandlers: panHandlers };
}
