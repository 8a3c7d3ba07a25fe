import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, createEmail, sendRequest, setCarer } from '../support/account';
import { createNoisePhoto, uploadNoisePhoto } from '../support/noisePhoto';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';
import { listTablesContaining } from '../support/tableScan';

describe.each(BACKENDS)('account on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let account, other;

  const getStatus = async (client) => (await client.request('GET', '/me')).status;

  async function changeEmail(email: string) {
    await account.request('POST', '/me/email/code', { email });
    return account.request('POST', '/me/email', { email, code: server.mail.findCode(email) });
  }

  async function deleteAccount() {
    await account.request('POST', '/me/deletion/code');
    await account.createResource('/me/deletion', { code: server.mail.findCode(account.user.email) });
  }

  beforeEach(async () => {
    account = await createAccount(server, { displayName: `Name ${randomUUID()}` });
    other = await createAccount(server);
  });

  test("signing out everywhere else ends only the user's other sessions", async () => {
    const secondSession = await createAccount(server, { email: account.user.email });
    await account.request('POST', '/auth/sign-out-others');
    expect(await Promise.all([account, secondSession, other].map(getStatus))).toEqual([200, 401, 200]);
  });

  test('the sign-in mail follows the language', async () => {
    await sendRequest(server, 'POST', '/auth/code', { email: account.user.email, language: 'zh' });
    expect(server.mail.messages[0]).toMatchObject({
      subject: '你的 Pawmanac 验证码',
      text: expect.stringMatching(/验证码是 \d{8}/),
    });
  });

  test('after a change of address, only the new one opens the account', async () => {
    const email = createEmail();
    await changeEmail(email);
    expect((await createAccount(server, { email })).user.id).toBe(account.user.id);
    expect((await createAccount(server, { email: account.user.email })).user.id).not.toBe(account.user.id);
  });

  test('the previous address is told of the change', async () => {
    const email = createEmail();
    await changeEmail(email);
    expect(server.mail.messages[0]).toMatchObject({
      to: account.user.email,
      text: expect.stringContaining(email),
    });
  });

  test('a code confirms only the address that it was sent to', async () => {
    const email = createEmail();
    await account.request('POST', '/me/email/code', { email });
    const reply = await account.request('POST', '/me/email', {
      email: createEmail(),
      code: server.mail.findCode(email),
    });
    expect(reply.body.error.code).toBe('wrong_code');
  });

  test("another account's address is refused", async () => {
    expect((await changeEmail(other.user.email)).body.error.code).toBe('conflict');
  });

  test('a sign-in code does not delete the account', async () => {
    await sendRequest(server, 'POST', '/auth/code', { email: account.user.email });
    const reply = await account.request('POST', '/me/deletion', {
      code: server.mail.findCode(account.user.email),
    });
    expect(reply.body.error.code).toBe('wrong_code');
    expect(await getStatus(account)).toBe(200);
  });

  test("the user's other devices are told of the deletion", async () => {
    const secondSession = await createAccount(server, { email: account.user.email });
    await deleteAccount();
    expect(await secondSession.request('GET', '/sync')).toMatchObject({
      status: 401,
      body: { error: { code: 'account_deleted' } },
    });
  });

  test("deletion removes the user's pet from a carer's devices", async () => {
    const pet = await account.createPet();
    await setCarer(server, pet.id, other);
    const { cursor } = await other.pullPage();
    await deleteAccount();
    expect((await other.pullPage(cursor)).removed).toEqual([pet.id]);
  });

  test("an entry on another user's pet stays with its photo, without the name", async () => {
    const pet = await other.createPet();
    await setCarer(server, pet.id, account);
    const key = await uploadNoisePhoto(account);
    await account.createRecord(pet.id, { text: 'Gave the tablet', mediaKeys: [key] });
    await deleteAccount();
    expect(await other.listItems('/records')).toMatchObject([{ text: 'Gave the tablet' }]);
    expect((await other.request('GET', `/media/${key}`)).status).toBe(200);
    expect(JSON.stringify(await other.pullPage())).not.toContain(account.user.displayName);
  });

  test.runIf(backend === 'postgres')(
    'after deletion no table holds the address or private content',
    async () => {
      const marker = `secret${randomUUID().slice(0, 8)}`;
      const photo = await createNoisePhoto();
      const { key } = (await account.uploadFile(photo)).body;
      const pet = await account.createPet({ name: marker, photoKey: key });
      await setCarer(server, pet.id, other);
      await setCarer(server, (await other.createPet()).id, account);
      const type = await account.createResource('/record-types', { name: marker });
      const record = await account.createRecord(pet.id, { typeId: type.id, text: marker });
      await account.request('DELETE', `/records/${record.id}`);
      await account.createResource('/expenses', {
        petIds: [pet.id],
        amount: '5.00',
        date: '2026-01-01',
        category: marker,
      });
      await account.createResource('/items', { name: marker });
      await account.createResource('/ingredients', { name: marker });
      await account.createResource('/invites', { petId: pet.id });
      // The search index stores fragments of a question, which are shorter than the marker.
      const indexedFragment = '鼹鼠';
      await account.createResource('/posts', {
        kind: 'question',
        text: `${marker} ${indexedFragment}`,
        mediaKeys: [key],
      });
      await account.uploadFile(photo);

      const texts = [
        account.user.email,
        account.user.displayName,
        marker,
        indexedFragment,
        photo.subarray(-40).toString('hex'),
      ];
      const scanTables = () =>
        Promise.all(texts.map((text) => listTablesContaining(server.databaseUrl, text)));
      expect(await scanTables()).toEqual([
        ['users'],
        ['users'],
        ['posts', 'sync_rows'],
        ['posts', 'question_terms'],
        ['blob_chunks'],
      ]);
      await deleteAccount();
      expect((await scanTables()).flat()).toEqual([]);
    },
  );
});
