import { listUnique } from '@pawmanac/core/collections';
import { normalizeText, searchItems } from '@pawmanac/core/text/search';
import { getCatalogTexts, translateCatalogText } from '../i18n';

const CHINESE_CHARACTERS = /[\u4e00-\u9fff]/g;

/** The name of a stored breed or variety in the app's language. */
export function formatBreed(breed: string): string {
  return translateCatalogText('breedNames', breed);
}

/** The inverse of `formatBreed`. Pets store the weight references' English name, whatever the language. */
export function parseBreed(text: string): string {
  return Object.entries(getCatalogTexts('breedNames')).find(([, name]) => name === text.trim())?.[0] ?? text;
}

/** Matches English and translated names, then Chinese abbreviations, such as 英短 for 英国短毛猫. */
export function searchBreeds<Item>(
  items: readonly Item[],
  query: string,
  getBreed: (item: Item) => string,
): Item[] {
  const getText = (item: Item): string => normalizeText(`${getBreed(item)} ${formatBreed(getBreed(item))}`);
  return listUnique([
    ...searchItems(items, query, getText),
    ...searchItems(items, query.replace(CHINESE_CHARACTERS, ' $& '), getText),
  ]);
}
