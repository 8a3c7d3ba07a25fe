import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactNode } from 'react';

export const Tabs = createBottomTabNavigator();

type NavigatorProps = ComponentProps<typeof Tabs.Navigator>;

export type TabLayoutProps = Parameters<NonNullable<NavigatorProps['layout']>>[0];

export interface TabNavigatorProps extends Pick<
  NavigatorProps,
  'backBehavior' | 'screenLayout' | 'children'
> {
  tabBarPosition: 'top' | 'bottom';
  renderTabBar: (props: BottomTabBarProps | TabLayoutProps) => ReactNode;
}
