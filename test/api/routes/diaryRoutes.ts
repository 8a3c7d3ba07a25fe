import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { encodeCursor } from '@pawmanac/server/sync/cursor';
import { uploadImage } from '../../support/community';
import { PHOTO_PATH } from '../../support/device';
import type { TestServer } from '../../support/server';
import { buildRecordWrite } from '../../support/writes';
import {
  allowMembers,
  allowOwner,
  hideFromOthers,
  allowSignedIn,
  type Role,
  type RouteCase,
  type Scenario,
} from './scenario';

const INSTANT = '2026-01-01T12:00:00.000Z';
const CATALOGS = [
  'care-intervals',
  'drugs',
  'foods',
  'nutrient-profiles',
  'taboos',
  'vital-refs',
  'weight-refs',
];

const PET_COLLECTION = { create: allowMembers, read: allowMembers, change: allowOwner };
const USER_COLLECTION = { create: allowSignedIn, read: hideFromOthers, change: hideFromOthers };

/** A cursor with a commit of `space` that the server lacks, signed as it would have been before a restore. */
export async function createLostCursor(server: TestServer, userId: string, space: string) {
  const [{ signingKey }] = await server.context.database.stores.spaces.listSpaces([userId]);
  return encodeCursor(new Map([[space, { version: 1, tag: 0, isOwner: true }]]), signingKey);
}

async function createHealRequest(scenario: Scenario, role: Role) {
  const { server, petId, owner } = scenario;
  const since = await createLostCursor(server, (scenario[role] ?? owner).user.id, petId);
  return { body: { since, space: petId, rows: [] } };
}

function describeCollection(
  path: string,
  access,
  createBody: (scenario: Scenario) => object,
): Record<string, RouteCase> {
  async function createResourceRequest(scenario: Scenario) {
    const body = createBody(scenario);
    return { params: { id: (await scenario.owner.createResource(path, body)).id }, body };
  }
  return {
    [`GET ${path}`]: { statuses: allowSignedIn(200), createRequest: createResourceRequest },
    [`POST ${path}`]: {
      statuses: access.create(201),
      createRequest: (scenario) => ({ body: createBody(scenario) }),
    },
    [`GET ${path}/:id`]: { statuses: access.read(200), createRequest: createResourceRequest },
    [`PATCH ${path}/:id`]: {
      statuses: access.change(200),
      createRequest: async (scenario) => ({
        ...(await createResourceRequest(scenario)),
        body: access.changes,
      }),
    },
    [`DELETE ${path}/:id`]: { statuses: access.change(204), createRequest: createResourceRequest },
  };
}

const createPetRequest = ({ petId }: Scenario) => ({ params: { id: petId }, body: { breed: randomUUID() } });

export const DIARY_ROUTES: Record<string, RouteCase> = {
  'GET /sync': { statuses: allowSignedIn(200) },
  'POST /sync': {
    statuses: allowSignedIn(200),
    createRequest: ({ petId }) => ({
      body: { mutations: [{ ...buildRecordWrite(petId), id: randomUUID(), at: 1 }] },
    }),
  },
  'POST /sync/heal': { statuses: [401, 409, 409, 200, 200, 409], createRequest: createHealRequest },
  'POST /sync/reset': { statuses: allowSignedIn(200), createRequest: createHealRequest },
  'POST /sync/missing-media': { statuses: allowSignedIn(200), createRequest: () => ({ body: { keys: [] } }) },

  'POST /media': {
    statuses: allowSignedIn(201),
    createRequest: async () => ({ file: await readFile(PHOTO_PATH) }),
  },
  'GET /media/:key': {
    statuses: allowMembers(200),
    async createRequest({ owner, petId }) {
      const key = await uploadImage(owner);
      await owner.createRecord(petId, { mediaKeys: [key] });
      return { params: { key } };
    },
  },

  'GET /catalogs': { statuses: allowSignedIn(200) },
  ...Object.fromEntries(CATALOGS.map((name) => [`GET /${name}`, { statuses: allowSignedIn(200) }])),
  'GET /drugs/:code': {
    statuses: allowSignedIn(200),
    createRequest: () => ({ params: { code: '354771966011' } }),
  },

  'GET /pets': { statuses: allowSignedIn(200) },
  'POST /pets': {
    statuses: allowSignedIn(201),
    createRequest: () => ({ body: { name: 'Tofu', species: 'dog' } }),
  },
  'GET /pets/:id': { statuses: allowMembers(200), createRequest: createPetRequest },
  'PATCH /pets/:id': { statuses: allowMembers(200), createRequest: createPetRequest },
  'DELETE /pets/:id': { statuses: allowOwner(204), createRequest: createPetRequest },

  ...describeCollection(
    '/records',
    { ...PET_COLLECTION, changes: { text: 'Edited' } },
    ({ petId, privateText }) => ({ petId, typeId: BUILT_IN_TYPE_IDS.note, at: INSTANT, text: privateText }),
  ),
  ...describeCollection('/measurements', { ...PET_COLLECTION, changes: { weightKg: 5 } }, ({ petId }) => ({
    petId,
    date: '2026-01-01',
    weightKg: 4,
  })),
  ...describeCollection(
    '/reminders',
    { ...PET_COLLECTION, changes: { title: 'Edited' } },
    ({ petId, privateText }) => ({ petId, title: privateText, fireAt: INSTANT }),
  ),
  ...describeCollection(
    '/feed-logs',
    { ...PET_COLLECTION, changes: { grams: 40 } },
    ({ petId, privateText }) => ({ petId, at: INSTANT, food: privateText, grams: 30 }),
  ),
  ...describeCollection(
    '/expenses',
    { ...PET_COLLECTION, changes: { note: 'Edited' } },
    ({ petId, privateText }) => ({
      petIds: [petId],
      amount: '10.00',
      date: '2026-01-01',
      category: privateText,
    }),
  ),
  ...describeCollection(
    '/record-types',
    { ...USER_COLLECTION, changes: { name: 'Edited' } },
    ({ privateText }) => ({ name: privateText }),
  ),
  ...describeCollection('/items', { ...USER_COLLECTION, changes: { qty: 2 } }, ({ privateText }) => ({
    name: privateText,
  })),
  ...describeCollection(
    '/ingredients',
    { ...USER_COLLECTION, changes: { stockG: 100 } },
    ({ privateText }) => ({ name: privateText }),
  ),
  ...describeCollection('/recipes', { ...USER_COLLECTION, changes: { servings: 2 } }, ({ privateText }) => ({
    name: privateText,
    kind: 'cooked',
    servings: 4,
  })),
};
