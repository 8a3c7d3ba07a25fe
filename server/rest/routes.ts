import { randomUUID } from 'node:crypto';
import { idField, instantField } from '@pawmanac/core/entities/fields';
import { ENTITY_POLICIES, ENTITY_TYPES, type EntityType } from '@pawmanac/core/entities/registry';
import { ENTITY_DEFINITIONS } from '@pawmanac/core/entities/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import type { RowData, SyncRow } from '@pawmanac/core/sync/protocol';
import { buildDelete, diffFields, type EntityRef } from '@pawmanac/core/sync/writes';
import { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { applyWrites } from '../sync/push';
import { assertPetVisible, type RestScope } from './mapping';
import { REST_MAPPINGS } from './mappings';
import { findWritableRow, listResources, loadScope, readResource, toResources } from './resources';

/** Never written from a body, so that a client can send back a resource that it read. */
const READ_ONLY_FIELDS = new Set(['id', 'petId', 'ownerId', 'authorId', 'updatedAt', 'builtIn', 'deleted']);

const bodySchema = z.record(z.string(), z.unknown());

const stampSchema = instantField.transform((instant) => Math.max(Date.parse(instant), 0)).optional();

const listQuerySchema = z.object({
  petId: z
    .string()
    .optional()
    .transform((petId) => petId || undefined)
    .pipe(idField.optional()),
  after: z
    .string()
    .optional()
    .transform((after) => (after ? { space: after.slice(0, 36), id: after.slice(37) } : undefined))
    .pipe(z.object({ space: idField, id: idField }).optional()),
});

function resolveNewRef(scope: RestScope, type: EntityType, body: RowData): EntityRef {
  const id = parseInput(idField.default(randomUUID), body.id, 'id');
  const { spaceKind } = ENTITY_POLICIES[type];
  if (type === 'pet') return { type, space: id, id };
  if (spaceKind === 'user' || (spaceKind === 'either' && !body.petId))
    return { type, space: scope.user.id, id };
  const petId = parseInput(idField, body.petId, 'petId');
  assertPetVisible(scope, petId);
  return { type, space: petId, id };
}

function assertPetUnchanged({ user }: RestScope, type: EntityType, current: SyncRow, body: RowData): void {
  if (body.petId === undefined || ENTITY_POLICIES[type].spaceKind === 'user') return;
  const space = parseInput(idField.nullable(), body.petId, 'petId') ?? user.id;
  if (space !== current.space)
    throw new AppError('invalid', `petId: cannot be changed; create a new ${type} and delete this one`);
}

/** An update is diffed into single elements, so a rule on a whole list has to be checked first. */
function validateSetFields(type: EntityType, fields: RowData): void {
  const { shape }: z.ZodObject = ENTITY_DEFINITIONS[type].schema;
  for (const field of ENTITY_POLICIES[type].setFields ?? []) {
    if (field in fields) parseInput(shape[field], fields[field], field);
  }
}

async function saveResource(
  context: ServerContext,
  scope: RestScope,
  target: EntityRef & { current?: SyncRow },
  body: RowData,
): Promise<RowData | undefined> {
  const { type, space, id, current } = target;
  const writableBody = Object.fromEntries(
    Object.entries(body).filter(([field]) => !READ_ONLY_FIELDS.has(field)),
  );
  const { fields, writes } = (await REST_MAPPINGS[type]?.splitBody?.(writableBody, target, scope)) ?? {
    fields: writableBody,
    writes: [],
  };
  validateSetFields(type, fields);
  const set = current ? diffFields(type, current.data, fields) : fields;
  const at = parseInput(stampSchema, body.updatedAt, 'updatedAt');
  const ownWrites =
    current && Object.keys(set).length === 0
      ? []
      : [{ type: current?.type ?? type, space, row: id, set, at }];
  await applyWrites(context, scope.user, [...ownWrites, ...writes]);
  const [resource] = await toResources(
    await loadScope(context, scope.user),
    type,
    await scope.stores.rows.findRows([space], [id]),
  );
  return resource;
}

function addCollectionRoutes(router: Router, context: ServerContext, type: EntityType, path: string): void {
  router.get(`/${path}`, async (request, response) => {
    const scope = await loadScope(context, response.locals.user);
    response.json(await listResources(scope, type, parseInput(listQuerySchema, request.query)));
  });
  router.post(`/${path}`, async (request, response) => {
    const scope = await loadScope(context, response.locals.user);
    const body = parseInput(bodySchema, request.body);
    response.status(201).json(await saveResource(context, scope, resolveNewRef(scope, type, body), body));
  });
  router.get(`/${path}/:id`, async (request, response) => {
    const scope = await loadScope(context, response.locals.user);
    response.json(await readResource(scope, type, request.params.id));
  });
  router.patch(`/${path}/:id`, async (request, response) => {
    const scope = await loadScope(context, response.locals.user);
    const current = await findWritableRow(scope, type, request.params.id);
    const body = parseInput(bodySchema, request.body);
    assertPetUnchanged(scope, type, current, body);
    const target = { type, space: current.space, id: current.id, current };
    response.json(await saveResource(context, scope, target, body));
  });
  router.delete(`/${path}/:id`, async (request, response) => {
    const scope = await loadScope(context, response.locals.user);
    const row = await findWritableRow(scope, type, request.params.id);
    const write =
      (await REST_MAPPINGS[type]?.buildDeleteWrite?.(row, scope)) ??
      buildDelete({ ...row, type: row.type as EntityType });
    await applyWrites(context, scope.user, [write]);
    response.status(204).end();
  });
}

/** One collection for each entity type whose policy has a `restPath`. */
export function createRestRouter(context: ServerContext): Router {
  const router = Router();
  for (const type of ENTITY_TYPES) {
    const { restPath } = ENTITY_POLICIES[type];
    if (restPath) addCollectionRoutes(router, context, type, restPath);
  }
  return router;
}
