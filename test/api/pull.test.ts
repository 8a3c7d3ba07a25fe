import { randomUUID } from 'node:crypto';
import { updateUser } from '@pawmanac/server/auth/users';
import { encodeCursor } from '@pawmanac/server/sync/cursor';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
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

  afterEach(() => void vi.restoreAllMocks());

  /** Resolves once the server has found nothing to send and holds the request. */
  async function startWaitingPull(account, waitSeconds = 60) {
    const { cursor } = await account.pullPage();
    const readSnapshot = vi.spyOn(server.context.database.stores.pulls, 'readSnapshot');
    const reply = account.pullPage(cursor, `&wait=${waitSeconds}`);
    await vi.waitFor(() => expect(readSnapshot).toHaveResolved(), { timeout: 10_000, interval: 5 });
    return { reply };
  }

  test.each([1, 2, 3, 4, 7, 8])('pages of %i rows deliver every row of two pets', async (limit) => {
    const otherPet = await owner.createPet();
    await owner.pushWrites([1, 2].map(() => buildRecordWrite(otherPet.id)));
    await owner.request('PATCH', `/pets/${pet.id}`, { name: 'Edited' });

    const rowIds = new Set();
    for (let page = { cursor: '', more: true, rows: [] }; page.more;) {
      page = await owner.pullPage(page.cursor, `&limit=${limit}`);
      for (const { id } of page.rows) rowIds.add(id);
    }

    expect(rowIds.size).toBe(7);
  });

  test.each(['', '0'])('since=%s starts from the beginning', async (since) => {
    const { body } = await owner.request('GET', '/sync');
    expect((await owner.pullPage(since)).rows).toEqual(body.rows);
  });

  test('the limit counts the rows of all spaces together', async () => {
    const otherPet = await owner.createPet();
    const { cursor } = await owner.pullPage();
    await owner.pushWrites([pet, pet, otherPet, otherPet].map(({ id }) => buildRecordWrite(id)));
    expect((await owner.pullPage(cursor, '&limit=3')).rows).toHaveLength(3);
  });

  test('a page lists current and former members as the space store does', async () => {
    await setCarer(server, pet.id, carer, { isRemoved: true });
    const expected = await server.context.database.stores.spaces.listMembers([pet.id]);
    expect((await owner.pullPage()).members).toEqual(expected);
  });

  test('a removed carer’s first pull has nothing of the pet', async () => {
    await setCarer(server, pet.id, carer, { isRemoved: true });
    expect(JSON.stringify(await carer.pullPage())).not.toContain(pet.id);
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

  test.each([
    { name: 'the largest version and tag', version: 2 ** 32 - 1, tag: 2 ** 48 - 1, otherIds: [] },
    { name: 'an id of no UUID version', version: 0, tag: 0, otherIds: ['f'.repeat(32)] },
    {
      name: '400 unknown spaces',
      version: 1,
      tag: 1,
      otherIds: Array.from({ length: 400 }, () => randomUUID()),
    },
  ])('an unsigned cursor with $name is invalid', async ({ version, tag, otherIds }) => {
    const cursor = new Map([pet.id, ...otherIds].map((id) => [id, { version, tag, isOwner: true }]));
    expect(await owner.pullPage(encodeCursor(cursor, 'wrong key'))).toMatchObject({
      error: { code: 'invalid' },
    });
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

  test.each([{ displayName: 'Renamed' }, { isPremium: true }, { email: `moved-${backend}@pawmanac.test` }])(
    'a waiting pull returns the user’s change %o',
    async (changes) => {
      const { reply } = await startWaitingPull(carer);
      await updateUser(server.context, carer.user.id, changes);
      expect((await reply).user).toMatchObject(changes);
    },
  );

  test('signing out everywhere else ends the other token’s waiting pull', async () => {
    const otherDevice = await createAccount(server, { email: owner.user.email });
    const { reply } = await startWaitingPull(otherDevice);
    await owner.request('POST', '/auth/sign-out-others');
    expect(await reply).toMatchObject({ error: { code: 'unauthorized' } });
  });

  test('signing out ends the token’s waiting pull', async () => {
    const { reply } = await startWaitingPull(owner);
    await owner.request('POST', '/auth/sign-out');
    expect(await reply).toMatchObject({ error: { code: 'unauthorized' } });
  });

  test('a waiting pull sends no row to a carer whose removal it was not notified of', async () => {
    await setCarer(server, pet.id, carer);
    const { reply } = await startWaitingPull(carer);
    vi.spyOn(server.context.changes, 'publish').mockImplementationOnce(() => undefined);

    await setCarer(server, pet.id, carer, { isRemoved: true });
    await owner.createRecord(pet.id);

    expect(await reply).toMatchObject({ removed: [pet.id], rows: [] });
  });

  test('the pull after a timeout returns a change whose notification was lost', async () => {
    const { reply } = await startWaitingPull(owner, 0.5);
    vi.spyOn(server.context.changes, 'publish').mockImplementation(() => undefined);

    const record = await owner.createRecord(pet.id);

    const { cursor } = await reply;
    expect((await owner.pullPage(cursor, '&wait=60')).rows).toMatchObject([{ id: record.id }]);
  });
});
