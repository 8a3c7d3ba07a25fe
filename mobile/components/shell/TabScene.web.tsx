import { memo, useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import type { TabLayoutProps } from './tabs';

const SELECTED_SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
const HIDDEN_SCENE_STYLE: CSSProperties = {
  ...SELECTED_SCENE_STYLE,
  zIndex: -1,
  contentVisibility: 'hidden',
};

/** A preloaded tab has rendered by this time. */
const PRELOAD_LAYOUT_DELAY_MS = 1000;

interface TabSceneProps {
  descriptor: TabLayoutProps['descriptors'][string] | undefined;
  isSelected: boolean;
  isPreloaded: boolean;
}

/** Mounts when first selected or preloaded. While hidden it keeps its layout, but is neither painted nor focusable. */
export const TabScene = memo(function TabScene({
  descriptor,
  isSelected,
  isPreloaded,
}: TabSceneProps): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  if (!isMounted && (isSelected || isPreloaded)) setIsMounted(true);

  const sceneRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!isPreloaded) return undefined;
    // The browser lays out hidden content only when it is measured.
    const forceLayout = (): unknown => sceneRef.current?.firstElementChild?.getBoundingClientRect();
    const timer = setTimeout(forceLayout, PRELOAD_LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPreloaded]);

  return (
    <div
      ref={sceneRef}
      aria-hidden={!isSelected}
      style={isSelected ? SELECTED_SCENE_STYLE : HIDDEN_SCENE_STYLE}
    >
      {isMounted && descriptor?.render()}
    </div>
  );
});
