import { BUILT_IN_CATEGORIES, isBuiltInCategory } from '@pawmanac/core/expenses/categories';
import type { ImportContext } from '@pawmanac/core/spreadsheets/model';
import type { Vocabulary } from '@pawmanac/core/spreadsheets/vocabulary';
import type { RecordTypeOption } from '../records/recordTypes';

/** A file need not be in the app's current language. `key` matches in the singular and the plural. */
function listBuiltInNames<Key extends string>(key: Key, translations: Record<Key, string>[]): string[] {
  const singular = key.replace(/s$/, '');
  return [singular, `${singular}s`, ...translations.map((names) => names[key])];
}

/** The user's own `categories` come last, so that they win a name shared with a built-in one. */
export function listCategoryCandidates(
  categories: readonly string[],
  vocabularies: readonly Vocabulary[],
): ImportContext['categories'] {
  const translations = vocabularies.map(({ choiceNames }) => choiceNames.category);
  return [
    ...BUILT_IN_CATEGORIES.map((value) => ({ value, names: listBuiltInNames(value, translations) })),
    ...categories
      .filter((category) => !isBuiltInCategory(category))
      .map((value) => ({ value, names: [value] })),
  ];
}

/** An archived type matches only while one of `records` uses it, and a current type wins a shared name. */
export function listRecordTypeCandidates(
  types: readonly RecordTypeOption[],
  records: readonly { typeId: string }[],
  vocabularies: readonly Vocabulary[],
): ImportContext['recordTypes'] {
  const translations = vocabularies.map(({ choiceNames }) => choiceNames.recordType);
  const archivedTypes = types.filter(
    ({ id, isArchived }) => isArchived && records.some(({ typeId }) => typeId === id),
  );
  const currentTypes = types.filter(({ isArchived }) => !isArchived);
  return [...archivedTypes, ...currentTypes].map(({ id, name, builtInKey, units }) => ({
    value: id,
    names: builtInKey ? listBuiltInNames(builtInKey, translations) : [name],
    units,
  }));
}
