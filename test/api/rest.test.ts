import { randomUUID } from 'node:crypto';
import { toEntity } from '@pawmanac/core/entities/entity';
import { ENTITY_POLICIES } from '@pawmanac/core/entities/registry';
import { sortPets } from '@pawmanac/core/pets/order';
import { seedCatalogs } from '@pawmanac/server/catalogs/seed';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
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

  describe('with updatedAt in the body', () => {
    const EARLIER_INSTANT = '2026-03-01T08:00:00.000Z';
    const LATER_INSTANT = '2026-03-01T09:00:00.000Z';

    async function updatePet(body: object) {
      return (await owner.request('PATCH', `/pets/${pet.id}`, body)).body;
    }

    beforeEach(async () => {
      pet = await owner.createPet({ updatedAt: '2026-01-01T00:00:00.000Z' });
    });

    test('an earlier edit that arrives later does not overwrite a field', async () => {
      await updatePet({ name: 'Tofu', updatedAt: LATER_INSTANT });

      const reply = await updatePet({ name: 'Pepper', updatedAt: EARLIER_INSTANT });

      expect(reply).toMatchObject({ name: 'Tofu', updatedAt: LATER_INSTANT });
    });

    test('an earlier edit still changes a field that the later one left alone', async () => {
      await updatePet({ name: 'Tofu', updatedAt: LATER_INSTANT });

      const reply = await updatePet({ breed: 'Siamese', updatedAt: EARLIER_INSTANT });

      expect(reply).toMatchObject({ name: 'Tofu', breed: 'Siamese' });
    });

    test('a resource can be sent back as it was read, with a change', async () => {
      const resource = await updatePet({ name: 'Tofu' });

      expect((await updatePet({ ...resource, name: 'Pepper' })).name).toBe('Pepper');
    });

    test('a time in the future is replaced by the time of the request', async () => {
      const reply = await updatePet({ name: 'Tofu', updatedAt: '2999-01-01T00:00:00.000Z' });

      expect(Date.parse(reply.updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    test('a value that is not an instant is refused', async () => {
      const { error } = await updatePet({ name: 'Tofu', updatedAt: 'yesterday' });

      expect(error).toMatchObject({ code: 'invalid', message: expect.stringContaining('updatedAt') });
    });
  });

  test('leaving the deceased status clears the death date', async () => {
    await owner.request('PATCH', `/pets/${pet.id}`, { status: 'deceased', deathDate: '2025-01-01' });
    expect((await owner.request('PATCH', `/pets/${pet.id}`, { status: 'ill' })).body.deathDate).toBeNull();
  });

  test('a death date before the stored birth date is refused', async () => {
    await owner.request('PATCH', `/pets/${pet.id}`, { birthDate: '2024-06-01' });
    const { body } = await owner.request('PATCH', `/pets/${pet.id}`, {
      status: 'deceased',
      deathDate: '2024-01-01',
    });
    expect(body.error.message).toBe('deathDate: must not precede birthDate');
  });

  test('clearing neutered clears its date', async () => {
    await owner.request('PATCH', `/pets/${pet.id}`, { neutered: true, neuterDate: '2025-01-01' });
    expect((await owner.request('PATCH', `/pets/${pet.id}`, { neutered: false })).body.neuterDate).toBeNull();
  });

  test.each([
    ['C', 0, ['C', 'A', 'B']],
    ['B', 1, ['A', 'B', 'C']],
    ['A', 2, ['B', 'C', 'A']],
  ])('giving pet %s sortIndex %i makes devices show %j', async (movedName, sortIndex, expectedNames) => {
    const account = await createAccount(server, { isPremium: true });
    const idByName = {};
    for (const name of ['A', 'B', 'C']) {
      idByName[name] = (await account.createPet({ name })).id;
      server.advanceClock(1);
    }
    await account.request('PATCH', `/pets/${idByName[movedName]}`, { sortIndex });
    const entities = (await account.pullPage()).rows.map(toEntity);
    const listEntities = (type) => entities.filter((entity) => entity.type === type);
    expect(sortPets(listEntities('pet'), listEntities('petOrder')).map(({ name }) => name)).toEqual(
      expectedNames,
    );
  });

  test('a new pet’s sortIndex follows the saved ones', async () => {
    await owner.request('PATCH', `/pets/${pet.id}`, { sortIndex: 10 });
    expect((await owner.createPet()).sortIndex).toBe(11);
  });

  test('a change of petId is refused', async () => {
    const record = await owner.createRecord(pet.id);
    const otherPet = await owner.createPet();
    expect((await owner.request('PATCH', `/records/${record.id}`, { petId: otherPet.id })).status).toBe(400);
  });

  test('a record that was read can be sent back unchanged', async () => {
    const record = await owner.createRecord(pet.id);
    expect((await owner.request('PATCH', `/records/${record.id}`, record)).body).toEqual(record);
  });

  test('record types filtered by pet include the user’s own', async () => {
    const recordType = await owner.createResource('/record-types', { name: 'Ear drops' });
    expect(await owner.listItems(`/record-types?petId=${pet.id}`)).toContainEqual(recordType);
  });

  test('a record type used on two shared pets is listed once for a carer', async () => {
    const recordType = await owner.createResource('/record-types', { name: 'Ear drops' });
    const carer = await createAccount(server);
    for (const { id } of [pet, await owner.createPet()]) {
      await owner.createRecord(id, { typeId: recordType.id });
      await setCarer(server, id, carer);
    }
    expect((await carer.listItems('/record-types')).filter(({ builtIn }) => !builtIn)).toHaveLength(1);
  });

  test.each([
    ['GET', undefined, 200],
    ['PATCH', { name: 'Renamed' }, 403],
    ['DELETE', undefined, 403],
  ])('%s of a built-in record type with body %j gets status %i', async (method, body, status) => {
    const [{ id }] = await owner.listItems('/record-types');
    expect((await owner.request(method, `/record-types/${id}`, body)).status).toBe(status);
  });

  describe('a record type that a shared pet uses', () => {
    let typePath, carer;

    beforeEach(async () => {
      const { id } = await owner.createResource('/record-types', { name: 'Ear drops' });
      typePath = `/record-types/${id}`;
      await owner.createRecord(pet.id, { typeId: id });
      carer = await createAccount(server);
      await setCarer(server, pet.id, carer);
    });

    test.each(['PATCH', 'DELETE'])("refuses a carer's %s as forbidden", async (method) => {
      expect((await carer.request(method, typePath, { name: 'Renamed' })).status).toBe(403);
    });

    test.each([
      ['owner', () => owner],
      ['carer', () => carer],
    ])('is archived for the %s when deleted: unlisted, but still readable', async (_role, getAccount) => {
      await owner.request('DELETE', typePath);
      expect((await getAccount().listItems('/record-types')).filter(({ builtIn }) => !builtIn)).toEqual([]);
      expect((await getAccount().request('GET', typePath)).body).toMatchObject({
        name: 'Ear drops',
        archived: true,
      });
    });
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

  test.each(['GET', 'PATCH', 'DELETE'])('%s on a non-member’s record is 404', async (method) => {
    const record = await owner.createRecord(pet.id);
    const nonMember = await createAccount(server);
    expect(
      (await nonMember.request(method, `/records/${record.id}`, method === 'PATCH' ? {} : undefined)).status,
    ).toBe(404);
  });

  test.each(COLLECTIONS)('/%s filtered by a non-member’s pet is 404', async (path) => {
    const nonMember = await createAccount(server);
    expect((await nonMember.request('GET', `/${path}?petId=${pet.id}`)).status).toBe(404);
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
