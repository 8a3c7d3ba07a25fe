import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface ChartSurfaceProps {
  testID: string;
  /** Receives coordinates relative to the chart's top-left corner. */
  onTap?: (x: number, y: number) => void;
  children: ReactNode;
}

/** A touch that moves further than this is a swipe. */
const MAX_TAP_DISTANCE = 10;

/**
 * Hides a chart from screen readers, which get its summary, and takes taps over its whole area,
 * because a single bar or slice can be far smaller than a touch target.
 */
export function ChartSurface({ testID, onTap, children }: ChartSurfaceProps): ReactNode {
  const touchStart = useRef({ pageX: 0, pageY: 0 });

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchStart.current = { pageX, pageY };
  }

  function handleRelease(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const distance = Math.hypot(pageX - touchStart.current.pageX, pageY - touchStart.current.pageY);
    if (distance > MAX_TAP_DISTANCE) return;
    // A touch browser would otherwise also send a click to whatever `onTap` opens.
    event.preventDefault();
    onTap?.(locationX, locationY);
  }

  return (
    <View testID={testID} aria-hidden>
      {children}
      {onTap && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleGrant}
          onResponderRelease={handleRelease}
        />
      )}
    </View>
  );
}
