import { TabActions } from '@react-navigation/native';
import { useCallback, useState, type CSSProperties, type ReactNode } from 'react';
import { waitForFrame } from '@/lib/frames';
import { TabScene } from './TabScene.web';
import { Tabs, type TabBarOptions, type TabLayoutProps, type TabNavigatorProps } from './tabs';

const CONTAINER_STYLE: CSSProperties = { position: 'relative', flex: 1 };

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
