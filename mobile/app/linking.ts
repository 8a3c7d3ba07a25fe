import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { TabDefinition } from '@/lib/features';
import { FEATURES } from './features';

function mapTabPaths(tabs: Pick<TabDefinition, 'name' | 'path'>[]): Record<string, string> {
  return Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
}

const petTabPaths = mapTabPaths(FEATURES.flatMap(({ petTabs = [] }) => petTabs));
const screenPaths = FEATURES.flatMap(({ screens = {} }) => Object.entries(screens)).map(
  ([name, { path }]) => [name, name === 'PetDetail' ? { path, screens: petTabPaths } : path] as const,
);

export const LINKING: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['pawmanac://'],
  config: {
    path: 'app',
    // A screen opened by link gets the tabs underneath it, so that Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapTabPaths(FEATURES.flatMap(({ tabs = [] }) => tabs)) },
      ...Object.fromEntries(screenPaths),
    },
  },
};
