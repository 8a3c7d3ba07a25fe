import { ITEM_CATEGORIES } from '../care/options';
import { BUILT_IN_TYPE_IDS } from '../records/builtInTypes';
import type { ImportContext, ImportOptions, NameCandidate, NameField } from './model';
import { mapPetLabels, normalizeName, numberRepeatedNames } from './names';

/** The pet value that selects every living pet. */
export const ALL_PETS = 'all';
/** The pet value that selects the user's private space. */
export const NO_PET = 'none';

const ALL_PETS_NAMES = ['all', 'all pets', 'both', 'shared', '全部', '所有宠物'];

export type PetCardinality = 'one' | 'oneOrMore' | 'zeroOrMore';

/** A distinct name in the file. `value` is undefined if nothing matched. */
export interface NameMatch {
  name: string;
  value: string | undefined;
}

/** Resolves names, ignoring case, accents and spaces, and records each distinct one for the user to review. */
class NameMatcher {
  /** The names that matched no candidate, by the value that `createValue` gave them. */
  readonly newNameByValue = new Map<string, string>();
  private readonly valueByKey: Map<string, string>;
  private readonly matchByKey = new Map<string, NameMatch>();
  private readonly createValue: ((name: string) => string) | undefined;

  /** A later candidate wins a shared name. `createValue` supplies the value of an unknown name. */
  constructor(candidates: readonly NameCandidate[], createValue?: (name: string) => string) {
    this.valueByKey = new Map(
      candidates.flatMap(({ value, names }) => names.map((name) => [normalizeName(name), value])),
    );
    this.createValue = createValue;
  }

  isKnownName(name: string): boolean {
    return this.valueByKey.has(normalizeName(name));
  }

  matchName(name: string): string | undefined {
    const key = normalizeName(name);
    const match = this.matchByKey.get(key) ?? { name, value: this.valueByKey.get(key) ?? this.addName(name) };
    this.matchByKey.set(key, match);
    return match.value;
  }

  listMatches(): NameMatch[] {
    return [...this.matchByKey.values()];
  }

  private addName(name: string): string | undefined {
    const value = this.createValue?.(name);
    if (value) this.newNameByValue.set(value, name);
    return value;
  }
}

export type NameMatchers = Record<NameField, NameMatcher>;

function listPetCandidates(cardinality: PetCardinality, { pets }: ImportContext): NameCandidate[] {
  const candidates = [...mapPetLabels(pets)].map(([value, label]) => ({
    value,
    names: pets.length === 1 ? [label, ''] : [label],
  }));
  if (cardinality !== 'one') candidates.unshift({ value: ALL_PETS, names: ALL_PETS_NAMES });
  if (cardinality === 'zeroOrMore') candidates.push({ value: NO_PET, names: [''] });
  return candidates;
}

function listItemCategoryCandidates({ vocabularies, listEntities }: ImportContext): NameCandidate[] {
  return [
    ...ITEM_CATEGORIES.map((value) => ({
      value,
      names: [value, ...vocabularies.map(({ choiceNames }) => choiceNames.itemCategory[value])],
    })),
    ...listEntities('item').map(({ category }) => ({ value: category, names: [category] })),
    { value: 'other', names: [''] },
  ];
}

function listIngredientCandidates({ listEntities }: ImportContext): NameCandidate[] {
  return numberRepeatedNames(listEntities('ingredient')).map(({ id, name }) => ({
    value: id,
    names: [name],
  }));
}

/** An unknown pet stays unmatched; any other unknown name becomes a new value. */
export function createNameMatchers(
  { corrections }: ImportOptions,
  context: ImportContext,
  petCardinality: PetCardinality,
): NameMatchers {
  function createMatcher(
    field: NameField,
    candidates: readonly NameCandidate[],
    createValue?: (name: string) => string,
  ): NameMatcher {
    const correctedNames = corrections
      .filter((correction) => correction.field === field)
      .map(({ name, value }) => ({ value, names: [name] }));
    return new NameMatcher([...candidates, ...correctedNames], createValue);
  }

  const keepName = (name: string): string => name;
  const createId = (): string => context.createId();
  return {
    pet: createMatcher('pet', listPetCandidates(petCardinality, context)),
    category: createMatcher('category', [{ value: 'other', names: [''] }, ...context.categories], keepName),
    recordType: createMatcher(
      'recordType',
      [{ value: BUILT_IN_TYPE_IDS.note, names: [''] }, ...context.recordTypes],
      createId,
    ),
    itemCategory: createMatcher('itemCategory', listItemCategoryCandidates(context), keepName),
    ingredient: createMatcher('ingredient', listIngredientCandidates(context), createId),
  };
}
