import type { ReactNode } from 'react';
import { Tabs, type TabNavigatorProps } from './tabs';

export function TabNavigator({ tabBarPosition, renderTabBar, ...props }: TabNavigatorProps): ReactNode {
  return (
    <Tabs.Navigator
      {...props}
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={({ state, navigation }) =>
        renderTabBar({
          selectedIndex: state.index,
          selectTab: navigation.navigate,
          preloadTab: navigation.preload,
        })
      }
    />
  );
}
