import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import { compareStrings } from '@pawmanac/core/collections';
import { cacheNormalizedText, searchItems } from '@pawmanac/core/text/search';
import { useMemo } from 'react';
import { useCatalog } from '../useCatalog';

const getSearchText = cacheNormalizedText(({ name, ingredient, maker, approvalNo }: CatalogItem<'drugs'>) =>
  [name, ingredient, maker, approvalNo].join('\n'),
);

/** The matches in name order. Undefined until the device has the catalogue. */
export function useDrugSearch(query: string): readonly CatalogItem<'drugs'>[] | undefined {
  const drugs = useCatalog('drugs');
  const sortedDrugs = useMemo(
    () =>
      drugs && [...drugs].sort((left, right) => compareStrings(getSearchText(left), getSearchText(right))),
    [drugs],
  );
  return useMemo(() => sortedDrugs && searchItems(sortedDrugs, query, getSearchText), [sortedDrugs, query]);
}
