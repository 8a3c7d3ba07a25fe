import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactNode } from 'react';

export const Tabs = createBottomTabNavigator();

type NavigatorProps = ComponentProps<typeof Tabs.Navigator>;

export type TabLayoutProps = Parameters<NonNullable<NavigatorProps['layout']>>[0];

interface TabControls {
  selectedIndex: number;
  selectTab: (name: string) => void;
  preloadTab: (name: string) => void;
}

export interface TabBarOptions {
  tabBarPosition: 'top' | 'bottom';
  renderTabBar: (controls: TabControls) => ReactNode;
}

export type TabNavigatorProps = TabBarOptions &
  Pick<NavigatorProps, 'backBehavior' | 'screenLayout' | 'children'>;
