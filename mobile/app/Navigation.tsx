import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { PreloadedTab } from '@/components/shell/PreloadedTab';
import { TabBar } from '@/components/shell/TabBar';
import { TabNavigator } from '@/components/shell/TabNavigator';
import { TabPreloader } from '@/components/shell/TabPreloader';
import { Tabs } from '@/components/shell/tabs';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Slot } from '@/components/ui/Slot';
import { useTheme } from '@/hooks/useTheme';
import { sortByOrder } from '@/lib/features';
import { FEATURES } from './features';
import { LINKING } from './linking';

const Stack = createNativeStackNavigator();

const MAIN_TABS = sortByOrder(FEATURES.flatMap(({ tabs = [] }) => tabs));
const SCREENS = FEATURES.flatMap(({ screens = {} }) => Object.entries(screens));

function MainTabs(): ReactNode {
  const { i18n } = useTranslation();
  return (
    <TabNavigator
      tabBarPosition="bottom"
      renderTabBar={({ selectedIndex, selectTab, preloadTab }) => (
        <>
          <TabBar tabs={MAIN_TABS} activeIndex={selectedIndex} onSelect={selectTab} />
          <TabPreloader tabs={MAIN_TABS} onPreload={preloadTab} />
        </>
      )}
      // The key remounts each tab on a language change, which discards memoized dates and numbers.
      screenLayout={({ children }) => (
        <PreloadedTab>
          <ErrorBoundary key={i18n.language}>{children}</ErrorBoundary>
        </PreloadedTab>
      )}
    >
      {MAIN_TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </TabNavigator>
  );
}

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors, isDark],
  );
  return (
    <NavigationContainer linking={LINKING} theme={theme} documentTitle={{ formatter: () => t('appName') }}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {SCREENS.map(([name, { component }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        <Slot name="background" props={{}} />
      </OverlayProvider>
    </NavigationContainer>
  );
}
