import {
  createTabooMatcher,
  filterTaboos,
  type Taboo,
  type TabooMatcher,
} from '@pawmanac/core/kitchen/tabooMatcher';
import type { Species } from '@pawmanac/core/pets/options';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCatalog } from '../useCatalog';

/** Shared by all screens, so that each catalogue version is indexed once per species. */
export const getTabooMatcher = weakMapMemoize((taboos: readonly Taboo[], species: Species | undefined) =>
  createTabooMatcher(filterTaboos(taboos, species)),
);

/** Undefined until the device has the taboo list. Without `species`, every taboo applies. */
export function useTabooMatcher(species: Species | undefined): TabooMatcher | undefined {
  const taboos = useCatalog('taboos');
  return taboos && getTabooMatcher(taboos, species);
}
