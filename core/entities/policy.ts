import type { RowData } from '../sync/protocol';

/** How an entity type is stored and who may write it. Policies load at app start, so they import no schema. */
export interface EntityPolicy {
  spaceKind: 'pet' | 'user' | 'either';
  /** Who may change an existing row in a pet's space. The pet's owner counts as `author` too. */
  writer: 'author' | 'member' | 'server';
  /** True for a change that only the pet's owner may make. */
  isOwnerOnlyChange?(before: RowData, after: RowData): boolean;
  /** Sets of fields that depend on each other; an edit carries a whole set or none of it. */
  linkedFields?: readonly (readonly string[])[];
  /** Lists of strings that are edited one element at a time, so that concurrent additions merge. */
  setFields?: readonly string[];
  /** Lists of objects that merge per element. `keyField` is the element's field whose UUID identifies it. */
  keyedLists?: readonly { field: string; keyField: string }[];
  /** An object field that names elements of a set field. Its entries merge, and leave with their element. */
  elementNames?: { field: string; setField: string };
  /** Fields that hold a media key or a list of media keys. */
  mediaFields?: readonly string[];
  /** The date or instant field that makes rows history: bucketed by month and loaded after Home. */
  timeField?: string;
  /** The collection's path in the REST API. */
  restPath?: string;
}

export type EntityPolicies = Record<string, EntityPolicy>;
