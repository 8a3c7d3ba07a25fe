import type { Member, User } from '../accounts/user';
import type { ErrorBody } from '../errors';

/** Entity fields, plus `authorId`, `deleted` and, on a tombstone, `purged`. */
export type RowData = Record<string, unknown>;

/** The key in `stamps` that covers every field unchanged since the row was created. */
export const CREATION_STAMP = '*';

export interface SyncRow {
  space: string;
  id: string;
  type: string;
  /** The row's position in its space; 0 until the server has stored it. */
  version: number;
  data: RowData;
  stamps: Record<string, number>;
}

/** The changed fields of one row. */
export interface Write {
  space: string;
  type: string;
  row: string;
  set: RowData;
}

export interface Mutation extends Write {
  id: string;
  /** The stamp, in epoch milliseconds. */
  at: number;
  /** Mutations of one push that share a group are accepted or refused together. */
  group?: string;
}

export interface MutationResult {
  id: string;
  ok: boolean;
  error?: ErrorBody;
}

export interface PullReply {
  rows: SyncRow[];
  cursor: string;
  more: boolean;
  /** Spaces in the request's cursor that the user no longer belongs to. */
  removed: string[];
  /** Spaces whose state in the cursor a restored server lacks. They get no rows until they are healed. */
  diverged: string[];
  /** Spaces in the cursor whose membership a restored server lacks. The user needs a new invite. */
  suspended: string[];
  user: User;
  members: Member[];
  /** Epoch milliseconds. */
  serverTime: number;
}

/** Part of a device's copy of a diverged space. */
export interface HealRequest {
  /** The cursor for which the server listed `space` as diverged. */
  since: string;
  space: string;
  rows: Omit<SyncRow, 'space' | 'version'>[];
  /** Former members; ignored unless the sender owns the pet. */
  removals: { userId: string; leftAt: string }[];
}

export interface HealReply {
  refused: { id: string; error: ErrorBody }[];
}

export function getRowKey(space: string, id: string): string {
  return `${space}/${id}`;
}

export function parseRowKey(rowKey: string): Pick<SyncRow, 'space' | 'id'> {
  const separatorIndex = rowKey.indexOf('/');
  return { space: rowKey.slice(0, separatorIndex), id: rowKey.slice(separatorIndex + 1) };
}
