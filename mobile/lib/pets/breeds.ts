import { listUnique } from '@pawmanac/core/collections';
import { normalizeText, searchItems } from '@pawmanac/core/text/search';
import { getBreedNames } from '../i18n';

const CHINESE_CHARACTERS = /[\u4e00-\u9fff]/g;

/** The name of a stored breed or variety in the app's language. Other text is returned unchanged. */
export function formatBreed(breed: string): string {
  const names = getBreedNames();
  return (Object.hasOwn(names, breed) && names[breed]) || breed;
}

/** The inverse of `formatBreed`. Pets store the weight references' English name, whatever the language. */
export function parseBreed(text: string): string {
  return Object.entries(getBreedNames()).find(([, name]) => name === text.trim())?.[0] ?? text;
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
