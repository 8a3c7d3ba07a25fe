import type { User } from '@pawmanac/core/accounts/user';
import { compareStrings } from '@pawmanac/core/collections';
import { getUpdatedAt } from '@pawmanac/core/entities/entity';
import { idField } from '@pawmanac/core/entities/fields';
import { ENTITY_POLICIES, type EntityType } from '@pawmanac/core/entities/registry';
import { AppError } from '@pawmanac/core/errors';
import { getRowKey, type RowData, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { ServerContext } from '../context';
import { listActiveRoles } from '../spaces/roles';
import { assertPetVisible, type RestScope } from './mapping';
import { REST_MAPPINGS } from './mappings';

const PAGE_SIZE = 500;

export async function loadScope(
  { database: { stores }, getTime }: ServerContext,
  user: User,
): Promise<RestScope> {
  const roles = await listActiveRoles(stores, user.id);
  const rootRows = await stores.rows.findRootRows([...roles.keys()]);
  const petIds = rootRows.filter(({ type, data }) => type === 'pet' && !data.deleted).map(({ id }) => id);
  return { stores, user, spaceIds: [user.id, ...petIds], now: getTime() };
}

function listRowTypes(type: EntityType): string[] {
  const projectedType = REST_MAPPINGS[type]?.projectedType;
  return projectedType ? [type, projectedType] : [type];
}

/** A row projected from the user's own private row would list the same thing twice. */
function isOwnProjection(type: EntityType, row: SyncRow, userId: string): boolean {
  return ENTITY_POLICIES[type].spaceKind === 'user' && row.space !== userId && row.data.authorId === userId;
}

function convertProjectedRows(type: EntityType, rows: readonly SyncRow[]): SyncRow[] {
  const mapping = REST_MAPPINGS[type];
  return rows.flatMap((row) => {
    if (!mapping?.convertProjectedRow || row.type !== mapping.projectedType) return [row];
    const data = mapping.convertProjectedRow(row);
    return data ? [{ ...row, data }] : [];
  });
}

function belongsToPet({ space, data }: SyncRow, petId: string): boolean {
  return space === petId || (Array.isArray(data.petIds) && data.petIds.includes(petId));
}

export async function toResources(
  scope: RestScope,
  type: EntityType,
  rows: readonly SyncRow[],
): Promise<RowData[]> {
  const mappedFields = await REST_MAPPINGS[type]?.readFields?.(rows, scope);
  const isPrivateType = ENTITY_POLICIES[type].spaceKind === 'user';
  return rows.map((row, index) => ({
    id: row.id,
    ...(isPrivateType && { ownerId: row.data.authorId }),
    ...(!isPrivateType && type !== 'pet' && { petId: row.space === scope.user.id ? null : row.space }),
    ...row.data,
    deleted: undefined,
    updatedAt: new Date(getUpdatedAt(row)).toISOString(),
    ...mappedFields?.[index],
  }));
}

function findFixedResource(type: EntityType, id: unknown): RowData | undefined {
  return REST_MAPPINGS[type]?.fixedResources?.find((resource) => resource.id === id);
}

/** Finds a live row by an unvalidated `id`, or throws `not_found`. */
async function findRow(scope: RestScope, type: EntityType, id: unknown): Promise<SyncRow> {
  const rowId = idField.safeParse(id).data;
  const rows = rowId ? await scope.stores.rows.findRows(scope.spaceIds, [rowId]) : [];
  const liveRows = rows.filter((row) => listRowTypes(type).includes(row.type) && !row.data.deleted);
  const candidates = convertProjectedRows(type, liveRows);
  // A deleted record type remains only as archived copies in the spaces of the pets that use it.
  const match =
    candidates.find((row) => !isOwnProjection(type, row, scope.user.id)) ??
    candidates.find((row) => REST_MAPPINGS[type]?.isUnlisted?.(row));
  if (!match) throw new AppError('not_found', `id: ${type} not found`);
  return match;
}

export async function readResource(
  scope: RestScope,
  type: EntityType,
  id: unknown,
): Promise<RowData | undefined> {
  return findFixedResource(type, id) ?? (await toResources(scope, type, [await findRow(scope, type, id)]))[0];
}

/** Throws `forbidden` for a fixed resource and for a projection of a private row. */
export async function findWritableRow(scope: RestScope, type: EntityType, id: unknown): Promise<SyncRow> {
  if (findFixedResource(type, id)) throw new AppError('forbidden', `id: a built-in ${type} is read-only`);
  const row = await findRow(scope, type, id);
  if (ENTITY_POLICIES[type].spaceKind === 'user' && row.space !== scope.user.id)
    throw new AppError('forbidden', `id: ${type} ${row.id} is a read-only copy in a pet's space`);
  return row;
}

function filterListedRows(
  type: EntityType,
  rows: readonly SyncRow[],
  userId: string,
  petId?: string,
): SyncRow[] {
  const mapping = REST_MAPPINGS[type];
  const listedRows = rows.filter((row) => !mapping?.isUnlisted?.(row) && !isOwnProjection(type, row, userId));
  if (mapping?.appliesToEveryPet) return [...new Map(listedRows.map((row) => [row.id, row])).values()];
  return petId ? listedRows.filter((row) => belongsToPet(row, petId)) : listedRows;
}

interface ListQuery {
  petId?: string;
  after?: Pick<SyncRow, 'space' | 'id'>;
}

/** A page can be shorter than the page size; only a null `next` ends the list. */
export async function listResources(
  scope: RestScope,
  type: EntityType,
  { petId, after }: ListQuery,
): Promise<{ items: RowData[]; next: string | null }> {
  if (petId) assertPetVisible(scope, petId);
  const spaceIds = petId ? [petId, scope.user.id] : scope.spaceIds;
  const rowsByType = await Promise.all(
    listRowTypes(type).map((rowType) =>
      scope.stores.rows.listLiveRows({ spaceIds, type: rowType, after, limit: PAGE_SIZE + 1 }),
    ),
  );
  const candidates = rowsByType
    .flat()
    .sort((left, right) => compareStrings(getRowKey(left.space, left.id), getRowKey(right.space, right.id)));
  const lastRow = candidates.length > PAGE_SIZE ? candidates[PAGE_SIZE - 1] : undefined;
  const pageRows = convertProjectedRows(type, candidates.slice(0, PAGE_SIZE));
  const rows = filterListedRows(type, pageRows, scope.user.id, petId);
  const fixedResources = after ? [] : (REST_MAPPINGS[type]?.fixedResources ?? []);
  return {
    items: [...fixedResources, ...(await toResources(scope, type, rows))],
    next: lastRow ? `${lastRow.space}_${lastRow.id}` : null,
  };
}
