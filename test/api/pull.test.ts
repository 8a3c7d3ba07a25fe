import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

describe.each(BACKENDS)('GET /sync on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, carer, pet;

  beforeEach(async () => {
    [owner, carer] = await Promise.all([createAccount(server), createAccount(server)]);
    pet = await owner.createPet();
    await owner.pushWrites([1, 2, 3].map(() => buildRecordWrite(pet.id)));
  });

  test('the first page has the pet even when it was edited last', async () => {
    await owner.request('PATCH', `/pets/${pet.id}`, { name: 'Edited' });
    const page = await owner.pullPage('', '&limit=1');
    expect([page.more, page.rows.map(({ type }) => type)]).toEqual([true, ['record', 'pet']]);
  });

  test('a new carer gets the whole history', async () => {
    const { cursor } = await carer.pullPage();
    await setCarer(server, pet.id, carer);
    expect((await carer.pullPage(cursor)).rows).toHaveLength(4);
  });

  test('a removed carer is told so', async () => {
    await setCarer(server, pet.id, carer);
    const { cursor } = await carer.pullPage();
    await setCarer(server, pet.id, carer, { isRemoved: true });
    await owner.createRecord(pet.id);
    expect(await carer.pullPage(cursor)).toMatchObject({ removed: [pet.id], rows: [] });
  });

  test('another user’s cursor is refused', async () => {
    const { cursor } = await owner.pullPage('', '&limit=1');
    expect(await carer.pullPage(cursor)).toMatchObject({ error: { code: 'invalid' } });
  });

  test('a member’s e-mail address is never sent', async () => {
    await setCarer(server, pet.id, carer);
    expect(JSON.stringify(await carer.pullPage())).not.toContain(owner.user.email);
  });

  test('a waiting pull returns the pages that remain', async () => {
    const { cursor } = await owner.pullPage('', '&limit=1');
    expect((await owner.pullPage(cursor, '&wait=60')).rows).toHaveLength(3);
  });

  test('a wait that times out returns the same cursor', async () => {
    const { cursor, members } = await owner.pullPage();
    expect(await owner.pullPage(cursor, '&wait=0.01')).toMatchObject({ cursor, members, rows: [] });
  });

  test('a waiting pull returns the next change', async () => {
    const waiting = owner.pullPage((await owner.pullPage()).cursor, '&wait=60');
    const record = await owner.createRecord(pet.id);
    expect((await waiting).rows).toMatchObject([{ id: record.id }]);
  });
});
