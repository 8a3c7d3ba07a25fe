import { groupBy } from '../collections';
import type { Entity } from '../entities/entity';
import { BUILT_IN_TYPE_IDS } from '../records/builtInTypes';
import { normalizeText } from '../text/search';
import type { ImportContext, ImportOptions, NameCandidate, NameField } from './model';

/** The pet value that selects every living pet. */
export const ALL_PETS = 'all';
/** Separates the pets of one expense in an export. */
export const PET_SEPARATOR = ';';

const ALL_PETS_NAMES = ['all', 'all pets', 'both', 'shared', '全部', '所有宠物'];

/** A distinct name in the file. `value` is undefined if nothing matched. */
export interface NameMatch {
  name: string;
  value: string | undefined;
}

function normalizeName(name: string): string {
  return normalizeText(name).replace(/[\s._-]+/g, '');
}

/** Resolves names, ignoring case, accents and spaces, and records each distinct one for the user to review. */
export class NameMatcher {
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
    const match = this.matchByKey.get(key) ?? {
      name,
      value: this.valueByKey.get(key) ?? this.createValue?.(name),
    };
    this.matchByKey.set(key, match);
    return match.value;
  }

  listMatches(): NameMatch[] {
    return [...this.matchByKey.values()];
  }
}

export type NameMatchers = Record<NameField, NameMatcher>;

/** A distinct label by pet id. Pets that share a name are numbered in order of creation. */
export function mapPetLabels(pets: readonly Entity<'pet'>[]): Map<string, string> {
  const labelledPets = [...pets]
    .sort((left, right) => left.createdAt - right.createdAt)
    .map(({ id, name }) => ({ id, label: name.replaceAll(PET_SEPARATOR, ',') }));
  const groups = [...groupBy(labelledPets, ({ label }) => normalizeName(label)).values()];
  return new Map(
    groups.flatMap((group) =>
      group.map(({ id, label }, index) => [id, group.length > 1 ? `${label} (${index + 1})` : label]),
    ),
  );
}

function listPetCandidates({ listType }: ImportOptions, { pets }: ImportContext): NameCandidate[] {
  const petCandidates = [...mapPetLabels(pets)].map(([value, label]) => ({
    value,
    names: pets.length === 1 ? [label, ''] : [label],
  }));
  return listType === 'measurement'
    ? petCandidates
    : [{ value: ALL_PETS, names: ALL_PETS_NAMES }, ...petCandidates];
}

/** An unknown category or record type becomes a new one; an unknown pet stays unmatched. */
export function createNameMatchers(options: ImportOptions, context: ImportContext): NameMatchers {
  function listCorrections(field: NameField): NameCandidate[] {
    return options.corrections
      .filter((correction) => correction.field === field)
      .map(({ name, value }) => ({ value, names: [name] }));
  }

  return {
    pet: new NameMatcher([...listPetCandidates(options, context), ...listCorrections('pet')]),
    category: new NameMatcher(
      [{ value: 'other', names: [''] }, ...context.categories, ...listCorrections('category')],
      (name) => name,
    ),
    recordType: new NameMatcher(
      [
        { value: BUILT_IN_TYPE_IDS.note, names: [''] },
        ...context.recordTypes,
        ...listCorrections('recordType'),
      ],
      () => context.createId(),
    ),
  };
}
