import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@pawmanac/core/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';
import { buildPetWrite, buildRecordWrite } from '../support/writes';

describe.each(BACKENDS)('POST /sync on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, carer, pet;
  const buildPetEdit = (set, at?) => ({ type: 'pet', space: pet.id, row: pet.id, set, ...(at && { at }) });
  const listOutcomes = (results) => results.map(({ error }) => error?.code ?? 'ok');

  beforeEach(async () => {
    [owner, carer] = await Promise.all([createAccount(server), createAccount(server)]);
    pet = await owner.createPet();
    await setCarer(server, pet.id, carer);
  });

  test('a replayed mutation changes nothing', async () => {
    const rename = { ...buildPetEdit({ name: 'First' }, Date.now() + HOUR_MS), id: randomUUID() };
    await owner.pushWrites([rename]);
    await owner.pushWrites([buildPetEdit({ name: 'Second' })]);
    expect(listOutcomes(await owner.pushWrites([rename]))).toEqual(['ok']);
    expect(await owner.listItems('/pets')).toMatchObject([{ name: 'Second' }]);
  });

  test('concurrent replays apply a mutation once', async () => {
    const { cursor, rows } = await owner.pullPage();
    const write = { ...buildRecordWrite(pet.id), id: randomUUID() };

    const results = await Promise.all([1, 2, 3, 4].map(() => owner.pushWrites([write])));

    expect(listOutcomes(results.flat())).toEqual(['ok', 'ok', 'ok', 'ok']);
    expect((await owner.pullPage(cursor)).rows).toMatchObject([{ version: rows[0].version + 1 }]);
  });

  test('concurrent replays create a pet once', async () => {
    const write = { ...buildPetWrite(), id: randomUUID() };

    const results = await Promise.all([1, 2, 3, 4].map(() => owner.pushWrites([write])));

    expect(listOutcomes(results.flat())).toEqual(['ok', 'ok', 'ok', 'ok']);
  });

  test('a refused mutation can be retried under the same id', async () => {
    const write = { ...buildRecordWrite(pet.id), id: randomUUID() };
    await setCarer(server, pet.id, carer, { isRemoved: true });
    expect(listOutcomes(await carer.pushWrites([write]))).toEqual(['not_found']);
    await setCarer(server, pet.id, carer);
    await carer.pushWrites([write]);
    expect(await owner.listItems('/records')).toMatchObject([{ id: write.row }]);
  });

  test('a bad mutation is refused alone', async () => {
    const results = await owner.pushWrites([
      buildRecordWrite(pet.id, { at: 'soon' }),
      { row: 1 },
      buildRecordWrite(pet.id),
    ]);
    expect(listOutcomes(results)).toEqual(['invalid', 'invalid', 'ok']);
  });

  test('a group fails together', async () => {
    await owner.pushWrites(
      [buildRecordWrite(pet.id), buildRecordWrite(pet.id, { at: 'soon' })].map((write) => ({
        ...write,
        group: 'g',
      })),
    );
    expect(await owner.listItems('/records')).toEqual([]);
  });

  test('NUL and half an emoji are removed from text', async () => {
    await owner.pushWrites([buildRecordWrite(pet.id, { text: 'a\u0000b\ud83d 🐈' })]);
    expect(await owner.listItems('/records')).toMatchObject([{ text: 'ab 🐈' }]);
  });

  test('a client cannot set the author', async () => {
    const [result] = await carer.pushWrites([buildRecordWrite(pet.id, { authorId: owner.user.id })]);
    expect(result.error.message).toContain('authorId');
  });

  test('linked fields must travel together', async () => {
    const [result] = await owner.pushWrites([buildPetEdit({ deathDate: '2025-01-01' })]);
    expect(result.error.message).toContain('status');
  });

  test('a pet cannot take an id that is in use', async () => {
    const nonMember = await createAccount(server);
    expect(
      listOutcomes(await nonMember.pushWrites([buildPetWrite({}, pet.id), buildPetWrite({}, owner.user.id)])),
    ).toEqual(['not_found', 'not_found']);
  });

  test('concurrent pushes cannot pass the free limit', async () => {
    const results = await Promise.all([1, 2, 3].map(() => owner.pushWrites([buildPetWrite()])));
    expect(listOutcomes(results.flat()).sort()).toEqual(['ok', 'premium_required', 'premium_required']);
  });

  test('undeleting a pet counts against the free limit', async () => {
    await owner.pushWrites([buildPetEdit({ deleted: true }), buildPetWrite(), buildPetWrite()]);
    expect(listOutcomes(await owner.pushWrites([buildPetEdit({ deleted: false })]))).toEqual([
      'premium_required',
    ]);
  });

  test('a shared pet does not count against the free limit', async () => {
    expect(listOutcomes(await carer.pushWrites([buildPetWrite(), buildPetWrite()]))).toEqual(['ok', 'ok']);
  });

  test.each([
    [{ name: 'Renamed' }, 'ok'],
    [{ status: 'ill', deathDate: null }, 'ok'],
    [{ status: 'deceased', deathDate: '2025-01-01' }, 'forbidden'],
    [{ deleted: true }, 'forbidden'],
  ])('a carer setting %j on the pet gets %s', async (set, expected) => {
    expect(listOutcomes(await carer.pushWrites([buildPetEdit(set)]))).toEqual([expected]);
  });

  test('a carer cannot change another member’s entry', async () => {
    const record = await owner.createRecord(pet.id);
    expect((await carer.request('PATCH', `/records/${record.id}`, { text: 'x' })).status).toBe(403);
  });

  test('the owner can change a carer’s entry, which keeps its author', async () => {
    const record = await carer.createRecord(pet.id);
    expect((await owner.request('PATCH', `/records/${record.id}`, { text: 'x' })).body).toMatchObject({
      text: 'x',
      authorId: carer.user.id,
    });
  });

  describe('a custom type', () => {
    let type;
    const findCarerCopy = async () =>
      (await carer.listItems('/record-types')).find(({ id }) => id === type.id);
    beforeEach(async () => {
      type = await owner.createResource('/record-types', { name: 'Ear drops' });
    });

    test('stays private until it is used on the shared pet', async () => {
      expect(await findCarerCopy()).toBeUndefined();
    });

    test('is renamed for members too', async () => {
      await owner.createRecord(pet.id, { typeId: type.id });
      await owner.request('PATCH', `/record-types/${type.id}`, { name: 'Eye drops' });
      expect(await findCarerCopy()).toMatchObject({ name: 'Eye drops' });
    });

    test('is archived when deleted in use', async () => {
      await owner.createRecord(pet.id, { typeId: type.id });
      await owner.request('DELETE', `/record-types/${type.id}`);
      const { body } = await carer.request('GET', `/record-types/${type.id}`);
      expect(body).toMatchObject({ name: 'Ear drops', archived: true });
    });
  });

  test('a push past the count limit is refused whole', async () => {
    const { status, body } = await owner.request('POST', '/sync', {
      mutations: Array.from({ length: 501 }, () => ({ id: 'x' })),
    });
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('500')]);
  });
});
