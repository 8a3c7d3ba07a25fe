import { randomUUID } from 'node:crypto';
import { ENTITY_POLICIES, ENTITY_TYPES } from '@pawmanac/core/entities/registry';
import { ENTITY_DEFINITIONS } from '@pawmanac/core/entities/schemas';
import { HOUR_MS } from '@pawmanac/core/limits';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { seedDemo } from '../../dev/server/demo';
import { DEMO_EMAILS } from '../../dev/server/demo/household';
import { createAccount } from '../support/account';
import { registerSuiteServer } from '../support/suiteServer';
import { OPERATIONS } from './openapi/operations';
import { API_ROUTES } from './routes';
import { createLostCursor } from './routes/diaryRoutes';
import { BACK_OFFICE_ROUTES } from './routes/pageRoutes';
import { createScenario, isBackOfficeRoute } from './routes/scenario';

/** Multiplies the number of runs, for a longer search together with `TEST_SEED`. */
const RUN_FACTOR = Number(process.env.TEST_RUN_FACTOR ?? 1);

const server = registerSuiteServer('postgres', { requestsPerMinute: Infinity });

const BOUNDARY_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  "'",
  '__proto__',
  'constructor',
  '1e999',
  '-1',
  '9'.repeat(30),
  '0000-00-00',
  '2026-02-30',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
  'x'.repeat(1001),
];
const BOUNDARY_NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE];

const textArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_STRINGS),
  fc.string({ unit: 'binary' }),
  fc.string(),
);
const scalarArbitrary = fc.oneof(textArbitrary, fc.constantFrom(...BOUNDARY_NUMBERS, null, true), fc.uuid());
const valueArbitrary = fc.oneof(
  { arbitrary: scalarArbitrary, weight: 5 },
  fc.array(scalarArbitrary, { maxLength: 3 }),
  fc.dictionary(textArbitrary, scalarArbitrary, { maxKeys: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** One of the fields `names` with a random value. The rest of a request stays valid, so that it gets far. */
function createFieldArbitrary(names: string[], values = valueArbitrary) {
  return fc.dictionary(fc.constantFrom(...names), values, { minKeys: 1, maxKeys: 1 });
}

function createRequestArbitrary(route: string, valid) {
  const { query, body } = OPERATIONS[route] ?? {};
  const fieldsByPart = {
    params: { ...valid.params },
    query: { ...query?.shape, ...valid.query },
    body: route.startsWith('GET') ? {} : { ...body?.shape, ...valid.body },
  };
  const fieldChanges = Object.entries(fieldsByPart)
    .filter(([, fields]) => Object.keys(fields).length > 0)
    .map(([part, fields]) => ({
      weight: Object.keys(fields).length + 1,
      arbitrary: createFieldArbitrary(
        Object.keys(fields),
        part === 'params' ? textArbitrary : valueArbitrary,
      ).map((change) => ({ [part]: { ...valid[part], ...change } })),
    }));
  const truncatedFiles = ['file', 'zip']
    .filter((part) => valid[part])
    .map((part) => ({
      weight: 4,
      arbitrary: fc.nat(valid[part].length).map((length) => ({ [part]: valid[part].slice(0, length) })),
    }));
  return fc
    .oneof(
      fc.record({ body: fc.option(valueArbitrary, { nil: undefined }) }),
      ...fieldChanges,
      ...truncatedFiles,
    )
    .map((change) => ({ ...valid, ...change }));
}

function assertNoServerError(arbitrary, runCount: number, sendInput: (input) => Promise<{ status: number }>) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (input) => {
      expect((await sendInput(input)).status).toBeLessThan(500);
    }),
    { numRuns: runCount * RUN_FACTOR, endOnFailure: true },
  );
}

test.each(Object.entries({ ...API_ROUTES, ...BACK_OFFICE_ROUTES }))(
  '%s answers no random request with 500',
  async (route, { createRequest }) => {
    const role = isBackOfficeRoute(route) ? 'operator' : 'owner';
    const scenario = await createScenario(server, route);
    const arbitrary = createRequestArbitrary(route, (await createRequest?.(scenario, role)) ?? {});

    await assertNoServerError(arbitrary, 15, (request) => scenario.callRoute(role, request));
  },
);

describe('with the demo household', () => {
  let owner, rows;

  beforeAll(async () => {
    await seedDemo(server.context);
    owner = await createAccount(server, { email: DEMO_EMAILS.owner });
    ({ rows } = await owner.pullPage());
  });

  /** A stored row of `type`, or an empty one in a space of its kind. */
  function findSampleRow(type) {
    const petId = rows.find((row) => row.type === 'pet').id;
    const space = ENTITY_POLICIES[type].spaceKind === 'user' ? owner.user.id : petId;
    return (
      rows.find((row) => row.type === type) ?? {
        space,
        id: randomUUID(),
        type,
        data: { authorId: owner.user.id },
      }
    );
  }

  function listFieldPaths(type) {
    return [
      ...Object.keys(ENTITY_DEFINITIONS[type].schema.shape),
      'deleted',
      'purged',
      'authorId',
      'mediaKeys:\0',
    ];
  }

  test.each(ENTITY_TYPES)('no random %s mutation gives a 500', async (type) => {
    const { space, id, data } = findSampleRow(type);
    const { authorId, ...fields } = data;

    await assertNoServerError(createFieldArbitrary(listFieldPaths(type)), 20, (change) => {
      const writes = [
        { row: id, set: change },
        { row: randomUUID(), set: { ...fields, ...change } },
      ];
      const mutations = writes.map((write) => ({ ...write, id: randomUUID(), space, type, at: Date.now() }));
      return owner.request('POST', '/sync', { mutations });
    });
  });

  test.each(ENTITY_TYPES)('no random resent %s row gives a 500', async (type) => {
    const { space, id, data } = findSampleRow(type);
    const since = await createLostCursor(server, owner.user.id, space);
    const stampsArbitrary = createFieldArbitrary(
      [...listFieldPaths(type), ...BOUNDARY_STRINGS],
      fc.maxSafeNat(),
    );

    await assertNoServerError(
      fc.tuple(createFieldArbitrary(listFieldPaths(type)), stampsArbitrary),
      10,
      ([change, stamps]) => {
        const resentRows = [id, randomUUID()].map((rowId) => ({
          id: rowId,
          type,
          data: { ...data, ...change },
          stamps,
        }));
        return owner.request('POST', '/sync/heal', { since, space, rows: resentRows });
      },
    );
  });

  test('no random cursor gives a 500', async () => {
    const validBytes = Buffer.from((await owner.pullPage()).cursor, 'base64url');
    const damagedCursors = fc
      .tuple(fc.nat(validBytes.length - 1), fc.nat(255))
      .map(([index, byte]) => Buffer.from(validBytes.with(index, byte)).toString('base64url'));

    await assertNoServerError(
      fc.oneof(textArbitrary, fc.base64String({ size: 'medium' }), damagedCursors),
      150,
      (since) => owner.request('GET', `/sync?${new URLSearchParams({ since })}`),
    );
  });

  test('no random scanned code gives a 500', async () => {
    const fragments = [
      '01',
      '(01)',
      '17',
      '10',
      ']d2',
      '\x1d',
      'https://',
      'id.example/01/',
      '?',
      '%',
      '%00',
      ',',
      '，',
      '-',
      '00354771966011',
    ];
    const codes = fc.array(
      fc.oneof(fc.constantFrom(...fragments), fc.stringMatching(/^\d{1,24}$/), textArbitrary),
      { minLength: 1, maxLength: 5 },
    );

    await assertNoServerError(codes, 200, (parts) => {
      // Past the hourly limit on unknown codes, a request would not reach the database.
      server.advanceClock(HOUR_MS);
      return owner.request('GET', `/drugs/${encodeURIComponent(parts.join('').toWellFormed())}`);
    });
  });
});
