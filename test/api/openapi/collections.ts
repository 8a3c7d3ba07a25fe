import { CATALOG_NAMES, CATALOG_SCHEMAS, type CatalogName } from '@pawmanac/core/catalogs/schemas';
import { ENTITY_POLICIES, ENTITY_TYPES, type EntityType } from '@pawmanac/core/entities/registry';
import { ENTITY_DEFINITIONS } from '@pawmanac/core/entities/schemas';
import { stockField } from '@pawmanac/core/kitchen/schemas';
import { CATALOG_SOURCES } from '@pawmanac/server/catalogs/sources/index';
import { z } from 'zod';
import type { Operations } from './operation';
import { createListSchema, createPageSchema } from './replies';

/** Writable fields that a REST mapping stores in other rows. */
const MAPPED_FIELDS = {
  pet: { sortIndex: z.int().optional() },
  reminder: { done: z.boolean().optional() },
  ingredient: { stockG: stockField.optional() },
};

const READ_ONLY_FIELDS = {
  id: z.guid(),
  ownerId: z.guid().nullish(),
  authorId: z.guid().optional(),
};

export function getSchemaName(type: EntityType) {
  return type[0].toUpperCase() + type.slice(1);
}

export function createCatalogItemSchema(name: CatalogName) {
  return z.object({ id: z.guid(), ...CATALOG_SCHEMAS[name].shape });
}

function describeCollection(type: EntityType): Operations {
  const { restPath, spaceKind } = ENTITY_POLICIES[type];
  if (!restPath) return {};
  const fields = z.object({
    ...ENTITY_DEFINITIONS[type].schema.shape,
    ...MAPPED_FIELDS[type],
    updatedAt: z.iso.datetime({ offset: true }).optional(),
  });
  const hasPetId = type !== 'pet' && spaceKind !== 'user';
  const creation = fields.extend({
    id: z.guid().optional(),
    ...(hasPetId && { petId: spaceKind === 'either' ? z.guid().nullish() : z.guid() }),
  });
  const reply = creation
    .extend({ ...READ_ONLY_FIELDS, ...(type === 'recordType' && { builtIn: z.boolean() }) })
    .meta({ id: getSchemaName(type) });
  return {
    [`GET /${restPath}`]: {
      summary: `List ${type} resources`,
      query: z.object({ petId: z.guid(), after: z.string() }).partial(),
      reply: createPageSchema(reply),
    },
    [`POST /${restPath}`]: { summary: `Create one ${type}`, status: 201, body: creation, reply },
    [`GET /${restPath}/:id`]: { summary: `Read one ${type}`, reply },
    [`PATCH /${restPath}/:id`]: {
      summary: `Change one ${type}; absent fields keep their values`,
      body: fields.partial(),
      reply,
    },
    [`DELETE /${restPath}/:id`]: { summary: `Delete one ${type}` },
  };
}

function describeCatalog(name: CatalogName): Operations {
  if (!CATALOG_SOURCES[name].isKeptOnDevice) return {};
  const reply = createListSchema(createCatalogItemSchema(name));
  return {
    [`GET /${name}`]: { summary: 'Read this reference table; 304 if `If-None-Match` has its ETag', reply },
  };
}

export const COLLECTION_OPERATIONS: Operations = Object.assign(
  {},
  ...ENTITY_TYPES.map(describeCollection),
  ...CATALOG_NAMES.map(describeCatalog),
);
