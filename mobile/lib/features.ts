import type { Entity } from '@pawmanac/core/entities/entity';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { ControlIconName } from './icons';

/** Stack screens and their params. Each feature adds its own by declaration merging. */
export interface ScreenParams {
  Tabs: { screen: string } | undefined;
}

/** Sheets and their props. Each feature adds its own by declaration merging. */
export interface SheetProps {
  photoViewer: { mediaKeys: readonly string[]; initialIndex: number };
}

/** Extension points in one feature's screens that other features fill, and the props they receive. */
export interface SlotProps {
  /** Mounted for as long as the user is signed in; renders nothing. */
  background: object;
  headerActions: object;
  /** The top of Home, shown with or without pets. */
  homeNotices: object;
  /** The end of Home, shown with or without pets. */
  homeFooter: object;
  quickActions: object;
  homeSections: object;
  petCardFooter: { pet: Entity<'pet'>; isCompact: boolean };
  petHeaderActions: { pet: Entity<'pet'> };
  recordDetail: { record: Entity<'record'> };
  photoActions: { mediaKey: string };
  /** `captureImage` resolves to a local URI of the pet card as an image. */
  cardActions: { captureImage: () => Promise<string> };
  profilePreferences: object;
  profileSections: object;
}

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: { params: ScreenParams[Name] };
}

export interface TabDefinition<Props = object> {
  name: string;
  /** The URL path under its parent. */
  path: string;
  order: number;
  labelKey: ParseKeys;
  component: ComponentType<Props>;
}

export interface MainTabDefinition extends TabDefinition {
  icon: ControlIconName;
  activeIcon: ControlIconName;
  isRaised?: boolean;
}

/** Everything that a feature adds to the app's shell. */
export interface Feature {
  tabs?: MainTabDefinition[];
  petTabs?: TabDefinition<{ pet: Entity<'pet'> }>[];
  screens?: { [Name in keyof ScreenParams]?: { path: string; component: ComponentType<ScreenProps<Name>> } };
  sheets?: { [Name in keyof SheetProps]?: ComponentType<SheetProps[Name]> };
  slots?: { [Name in keyof SlotProps]?: { order: number; component: ComponentType<SlotProps[Name]> }[] };
}

export function sortByOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.order - right.order);
}
