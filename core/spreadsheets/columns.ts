import { normalizeHeader } from '../csv/headers';
import { splitHeader } from './cells/splitHeader';
import { FIELD_SYNONYMS, type ColumnField, type ColumnIndexes } from './fields';
import { acceptsQualifier } from './fieldUnits';
import type { ListDefinition } from './lists/definition';
import { getList } from './lists/registry';
import { LIST_TYPES, type ListType } from './model';
import type { Vocabulary } from './vocabulary';

type Header = readonly string[];
type FieldSet = Pick<ListDefinition, 'fields' | 'synonyms'>;

/** `normalizeHeader` values, best match first. */
function listFieldNames(
  field: ColumnField,
  { synonyms }: FieldSet,
  vocabularies: readonly Vocabulary[],
): string[] {
  const translations = vocabularies.map(({ columnNames }) => normalizeHeader(columnNames[field]));
  const otherNames = [FIELD_SYNONYMS[field], synonyms?.[field]].flatMap((names) =>
    names ? names.split(' ') : [],
  );
  return [...translations, ...otherNames];
}

/** Gives each column to at most one field: the one among whose names it ranks highest. */
function assignColumns(
  header: Header,
  fieldSet: FieldSet,
  vocabularies: readonly Vocabulary[],
): ColumnIndexes {
  const parsedHeader = header.map((text) => {
    const { name, qualifier } = splitHeader(text);
    return { fullName: normalizeHeader(text), name: normalizeHeader(name), qualifier };
  });
  const matches = fieldSet.fields.flatMap((field) => {
    const fieldNames = listFieldNames(field, fieldSet, vocabularies);
    return parsedHeader.flatMap(({ fullName, name, qualifier }, index) => {
      const rank = fieldNames.findIndex(
        (fieldName) => fieldName === fullName || (fieldName === name && acceptsQualifier(field, qualifier)),
      );
      return rank < 0 ? [] : [{ field, index, rank }];
    });
  });
  const columns: ColumnIndexes = {};
  for (const { field, index } of matches.sort((left, right) => left.rank - right.rank)) {
    if (!Object.values(columns).includes(index)) columns[field] ??= index;
  }
  return columns;
}

export function createColumnNamePredicate(vocabularies: readonly Vocabulary[]): (text: string) => boolean {
  const knownNames = new Set(
    LIST_TYPES.map(getList).flatMap((list) =>
      list.fields.flatMap((field) => listFieldNames(field, list, vocabularies)),
    ),
  );
  return (text) => knownNames.has(normalizeHeader(splitHeader(text).name));
}

export function hasColumn(
  header: Header,
  fields: readonly ColumnField[],
  vocabularies: readonly Vocabulary[],
): boolean {
  return Object.keys(assignColumns(header, { fields }, vocabularies)).length > 0;
}

/** In a dated list without a date column, a column named `Time` holds the dates. */
export function matchColumns(
  header: Header,
  listType: ListType,
  vocabularies: readonly Vocabulary[],
): ColumnIndexes {
  const list = getList(listType);
  const columns = assignColumns(header, list, vocabularies);
  if (columns.date !== undefined || !list.fields.includes('date')) return columns;
  return {
    ...columns,
    date: assignColumns(header, { fields: ['time'] }, vocabularies).time,
    time: undefined,
  };
}

/** A required field that `columns` does not map, if any. */
export function findMissingField(columns: ColumnIndexes, listType: ListType): ColumnField | undefined {
  const { requiredFields } = getList(listType);
  return requiredFields.find((fields) => fields.every((field) => columns[field] === undefined))?.[0];
}

/** The named columns of `header` that `columns` maps to no field. */
export function listUnusedColumnNames(header: Header, columns: ColumnIndexes): string[] {
  return header.filter((name, index) => name && !Object.values(columns).includes(index));
}

/** Prefers a list that has its required columns, then the one that uses most columns, then a dated one. */
export function inferListType(header: Header, vocabularies: readonly Vocabulary[]): ListType {
  const candidates = LIST_TYPES.filter((listType) =>
    hasColumn(header, getList(listType).distinctiveFields, vocabularies),
  ).map((listType) => {
    const columns = matchColumns(header, listType, vocabularies);
    return {
      listType,
      isComplete: findMissingField(columns, listType) === undefined,
      unusedCount: listUnusedColumnNames(header, columns).length,
      isDated: columns.date !== undefined,
    };
  });
  const [best] = candidates.sort(
    (left, right) =>
      Number(right.isComplete) - Number(left.isComplete) ||
      left.unusedCount - right.unusedCount ||
      Number(right.isDated) - Number(left.isDated),
  );
  return best?.listType ?? 'record';
}
