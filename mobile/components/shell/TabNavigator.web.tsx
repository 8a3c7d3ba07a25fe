import { TabActions } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { waitForFrame } from '@/lib/frames';
import { Tabs, type TabBarOptions, type TabLayoutProps, type TabNavigatorProps } from './tabs';

const CONTAINER_STYLE: CSSProperties = { position: 'relative', flex: 1 };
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
const TabScene = memo(function TabScene({ descriptor, isSelected, isPreloaded }: TabSceneProps): ReactNode {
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

/** Shows a pressed tab in the next frame, and updates the navigation state after that frame. */
function TabLayout({
  state,
  descriptors,
  navigation,
  tabBarPosition,
  renderTabBar,
}: TabLayoutProps & TabBarOptions): ReactNode {
  const [pressedName, setPressedName] = useState<string>();
  const selectedIndex = pressedName === undefined ? state.index : state.routeNames.indexOf(pressedName);

  const selectTab = useCallback(
    (name: string) => {
      setPressedName(name);
      void waitForFrame().then(() => {
        navigation.dispatch(TabActions.jumpTo(name));
        setPressedName((latestName) => (latestName === name ? undefined : latestName));
      });
    },
    [navigation],
  );

  const tabBar = renderTabBar({ selectedIndex, selectTab, preloadTab: navigation.preload });
  return (
    <>
      {tabBarPosition === 'top' && tabBar}
      <div style={CONTAINER_STYLE}>
        {state.routes.map(({ key }, index) => (
          <TabScene
            key={key}
            descriptor={descriptors[key]}
            isSelected={index === selectedIndex}
            isPreloaded={state.preloadedRouteKeys.includes(key)}
          />
        ))}
      </div>
      {tabBarPosition === 'bottom' && tabBar}
    </>
  );
}

/**
 * Replaces the navigator's own layout. In a browser that one leaves hidden tabs focusable, and its
 * `pointerEvents` toggle restyles every element of a tab each time it is selected.
 */
export function TabNavigator({ tabBarPosition, renderTabBar, ...props }: TabNavigatorProps): ReactNode {
  return (
    <Tabs.Navigator
      {...props}
      layout={(layoutProps) => (
        <TabLayout {...layoutProps} tabBarPosition={tabBarPosition} renderTabBar={renderTabBar} />
      )}
    />
  );
}
