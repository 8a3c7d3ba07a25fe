import { compareStrings, groupBy } from '../collections';
import type { Entity } from '../entities/entity';
import { LIMITS } from '../limits';
import { normalizeText } from '../text/search';

/** Separates the pets of one expense in an export. */
export const PET_SEPARATOR = ';';

/** Folds case, accents, spaces and punctuation. A decimal point is kept, so that `2.5` differs from `25`. */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/[\s_-]+|\.(?!\d)/g, '');
}

function sortOldestFirst<Item extends Entity>(entities: readonly Item[]): Item[] {
  return [...entities].sort(
    (left, right) => left.createdAt - right.createdAt || compareStrings(left.id, right.id),
  );
}

function appendNumber(name: string, number: number): string {
  const suffix = ` (${number})`;
  return name.slice(0, LIMITS.nameLength - suffix.length) + suffix;
}

export function removePetSeparator(name: string): string {
  return name.replaceAll(PET_SEPARATOR, ',');
}

/** A distinct label by pet id. Pets that share a name are all numbered, so that the bare name selects none. */
export function mapPetLabels(pets: readonly Entity<'pet'>[]): Map<string, string> {
  const labelledPets = sortOldestFirst(pets).map(({ id, name }) => ({ id, label: removePetSeparator(name) }));
  const groups = [...groupBy(labelledPets, ({ label }) => normalizeName(label)).values()];
  return new Map(
    groups.flatMap((group) =>
      group.map(({ id, label }, index) => [id, group.length > 1 ? appendNumber(label, index + 1) : label]),
    ),
  );
}

/** `entities`, oldest first, with a number after each name that an older one has, so that files can refer to them. */
export function numberRepeatedNames<Item extends Entity<'ingredient' | 'recipe'>>(
  entities: readonly Item[],
): Item[] {
  const storedKeys = new Set(entities.map(({ name }) => normalizeName(name)));
  const lastNumberByKey = new Map<string, number>();
  return sortOldestFirst(entities).map((entity) => {
    const key = normalizeName(entity.name);
    let number = (lastNumberByKey.get(key) ?? 0) + 1;
    while (number > 1 && storedKeys.has(normalizeName(appendNumber(entity.name, number)))) number++;
    lastNumberByKey.set(key, number);
    return number === 1 ? entity : { ...entity, name: appendNumber(entity.name, number) };
  });
}
