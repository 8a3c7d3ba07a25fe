import { isJsonEqual } from '../collections';
import { ENTITY_POLICIES, isEntityType } from '../entities/registry';

/** `ordinal` tells apart the elements that have the same value in their key field. Zero is never stored. */
export type KeyedElement = Record<string, unknown> & { ordinal?: number };

/** Replaces the element with the same key, or inserts it at `index` if there is none. Null removes it. */
export type ElementEdit = { index: number; element: KeyedElement } | null;

/** Undefined unless `field` is one of the `keyedLists` of `type`. */
export function findKeyField(type: string, field: string): string | undefined {
  const keyedLists = isEntityType(type) ? ENTITY_POLICIES[type].keyedLists : undefined;
  return keyedLists?.find((list) => list.field === field)?.keyField;
}

export function getElementKey(element: KeyedElement, keyField: string): string {
  return `${String(element[keyField])}.${element.ordinal ?? 0}`;
}

/** Keeps the list's order. An element whose key is taken gets the next free `ordinal`. */
export function indexElements<Element extends KeyedElement>(
  elements: readonly Element[],
  keyField: string,
): Map<string, Element> {
  const elementByKey = new Map<string, Element>();
  for (const original of elements) {
    const element = { ...original };
    if (!element.ordinal) delete element.ordinal;
    while (elementByKey.has(getElementKey(element, keyField))) element.ordinal = (element.ordinal ?? 0) + 1;
    elementByKey.set(getElementKey(element, keyField), element);
  }
  return elementByKey;
}

/** The edits, by key, that turn the elements of `before` into those of `after`. They move no element. */
export function diffKeyedLists(
  before: readonly KeyedElement[],
  after: readonly KeyedElement[],
  keyField: string,
): Map<string, ElementEdit> {
  const beforeByKey = indexElements(before, keyField);
  const afterByKey = indexElements(after, keyField);
  const editByKey = new Map<string, ElementEdit>();
  for (const key of beforeByKey.keys()) if (!afterByKey.has(key)) editByKey.set(key, null);
  for (const [index, [key, element]] of [...afterByKey].entries())
    if (!isJsonEqual(beforeByKey.get(key), element)) editByKey.set(key, { index, element });
  return editByKey;
}

export function applyElementEdits(
  elements: readonly KeyedElement[],
  editByKey: ReadonlyMap<string, ElementEdit>,
  keyField: string,
): KeyedElement[] {
  const elementByKey = indexElements(elements, keyField);
  const insertions: NonNullable<ElementEdit>[] = [];
  for (const [key, edit] of editByKey) {
    if (!edit) elementByKey.delete(key);
    else if (elementByKey.has(key)) elementByKey.set(key, edit.element);
    else insertions.push(edit);
  }
  const editedElements = [...elementByKey.values()];
  for (const { index, element } of insertions.sort((left, right) => left.index - right.index))
    editedElements.splice(index, 0, element);
  return editedElements;
}
