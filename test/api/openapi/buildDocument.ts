import { ENTITY_TYPES } from '@pawmanac/core/entities/registry';
import { ENTITY_DEFINITIONS } from '@pawmanac/core/entities/schemas';
import manifest from '@pawmanac/server/package.json' with { type: 'json' };
import { z } from 'zod';
import { getSchemaName } from './collections';
import type { Operation } from './operation';
import { OPERATIONS } from './operations';
import { errorSchema } from './replies';

const JSON_TYPE = 'application/json';

/** Drops the keywords that only restate a `format` or the range of an integer. */
function simplifySchema({ jsonSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

/** Converts `schema`, and adds the named schemas that it uses to `components`. */
function convertSchema(schema: z.ZodType, components: object) {
  // The wrapper makes zod refer to a named root schema instead of inlining it.
  const converted = z.toJSONSchema(z.object({ schema }), { io: 'input', override: simplifySchema });
  const { properties, $defs } = JSON.parse(
    JSON.stringify(converted).replaceAll('#/$defs/', '#/components/schemas/'),
  );
  Object.assign(components, $defs);
  return properties.schema;
}

function buildContent(mediaType: string | undefined, schema: z.ZodType | undefined, components: object) {
  if (!mediaType && !schema) return undefined;
  return { [mediaType ?? JSON_TYPE]: { schema: schema && convertSchema(schema, components) } };
}

function buildParameters(path: string, query: z.ZodObject | undefined, components: object) {
  const { properties = {}, required = [] } = query ? convertSchema(query, components) : {};
  return [
    ...Array.from(path.matchAll(/:(\w+)/g), ([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

export function getSuccessStatus({ status, reply, replyType }: Operation) {
  return status ?? (reply || replyType ? 200 : 204);
}

function buildOperation(path: string, operation: Operation, components: object) {
  const { summary, isPublic, query, body, bodyType, reply, replyType } = operation;
  const bodyContent = buildContent(bodyType, body, components);
  return {
    summary,
    tags: [path.split('/')[1]],
    security: isPublic ? [] : undefined,
    parameters: buildParameters(path, query, components),
    requestBody: bodyContent && { required: true, content: bodyContent },
    responses: {
      [getSuccessStatus(operation)]: {
        description: 'Success',
        content: buildContent(replyType, reply, components),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildDocument() {
  const schemas = {};
  const paths = {};
  for (const [route, operation] of Object.entries(OPERATIONS)) {
    const [method, path] = route.split(' ');
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = {
      ...paths[template],
      [method.toLowerCase()]: buildOperation(path, operation, schemas),
    };
  }
  for (const type of ENTITY_TYPES)
    schemas[`${getSchemaName(type)}Fields`] = convertSchema(ENTITY_DEFINITIONS[type].schema, schemas);
  const errorContent = buildContent(JSON_TYPE, z.object({ error: errorSchema }), schemas);

  return {
    openapi: '3.1.0',
    info: { title: 'Pawmanac API', version: manifest.version },
    security: [{ bearerToken: [] }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or a failure', content: errorContent } },
      schemas,
    },
  };
}
