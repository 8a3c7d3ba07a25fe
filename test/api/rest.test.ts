import { randomUUID } from 'node:crypto';
import { ENTITY_POLICIES } from '@pawmanac/core/entities/registry';
import { seedCatalogs } from '@pawmanac/server/catalogs/seed';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

const COLLECTIONS = Object.values(ENTITY_POLICIES).flatMap(({ restPath }) => restPath ?? []);

describe.each(BACKENDS)('REST collections on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, pet;

  beforeEach(async () => {
    owner = await createAccount(server);
    pet = await owner.createPet();
  });

  test('a pet needs only a name and a species', () => {
    expect(pet).toMatchObject({ ownerId: owner.user.id, sex: 'unknown', status: 'healthy', sortIndex: 0 });
  });

  test('leaving the deceased status clears the death date', async () => {
    await owner.request('PATCH', `/pets/${pet.id}`, { status: 'deceased', deathDate: '2025-01-01' });
    expect((await owner.request('PATCH', `/pets/${pet.id}`, { status: 'ill' })).body.deathDate).toBeNull();
  });

  test('a deleted pet’s records are not listed', async () => {
    await owner.createRecord(pet.id);
    await owner.request('DELETE', `/pets/${pet.id}`);
    expect(await owner.listItems('/records')).toEqual([]);
  });

  test('pages cover every row once', async () => {
    for (const count of [500, 1])
      await owner.pushWrites(Array.from({ length: count }, () => buildRecordWrite(pet.id)));
    const first = (await owner.request('GET', '/records')).body;
    const second = (await owner.request('GET', `/records?after=${first.next}`)).body;
    expect([
      new Set([...first.items, ...second.items].map(({ id }) => id)).size,
      second.items.length,
      second.next,
    ]).toEqual([501, 1, null]);
  });

  test.each(['GET', 'PATCH', 'DELETE'])('%s on a stranger’s record is 404', async (method) => {
    const record = await owner.createRecord(pet.id);
    const stranger = await createAccount(server);
    expect(
      (await stranger.request(method, `/records/${record.id}`, method === 'PATCH' ? {} : undefined)).status,
    ).toBe(404);
  });

  test.each(COLLECTIONS)('/%s filtered by a stranger’s pet is 404', async (path) => {
    const stranger = await createAccount(server);
    expect((await stranger.request('GET', `/${path}?petId=${pet.id}`)).status).toBe(404);
  });

  test.each([
    ['name', { name: ' ' }],
    ['name', { name: 'x'.repeat(101) }],
    ['species', { species: 'dragon' }],
    ['birthDate', { birthDate: '2025-02-30' }],
    ['birthDate', { birthDate: '2999-01-01' }],
    ['neuterDate', { birthDate: '2024-01-02', neutered: true, neuterDate: '2024-01-01' }],
    ['deathDate', { status: 'deceased' }],
    ['colour', { colour: 'grey' }],
  ])('a bad %s is named in the error', async (field, fields) => {
    const { status, body } = await owner.request('POST', '/pets', {
      name: 'Tofu',
      species: 'dog',
      ...fields,
    });
    expect([status, body.error.message]).toEqual([400, expect.stringMatching(`^${field}:`)]);
  });

  test('a record needs a type that exists', async () => {
    await expect(owner.createRecord(pet.id, { typeId: randomUUID() })).rejects.toThrow('400: typeId');
  });

  test('a catalogue is loaded once', async () => {
    await seedCatalogs(server.context.database);
    expect(await owner.listItems('/weight-refs')).toHaveLength(568);
  });

  test('an unchanged catalogue answers its ETag with 304', async () => {
    const { headers } = await owner.request('GET', '/weight-refs');
    expect(
      (await owner.request('GET', '/weight-refs', undefined, { 'If-None-Match': headers.get('etag') }))
        .status,
    ).toBe(304);
  });
});
