import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pawmanac/core/limits';
import { createAdminRouter } from '@pawmanac/server/admin/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, sendRequest } from '../support/account';
import { addReports, createPost, editPost, isInFeed, uploadImage } from '../support/community';
import { addOperatorEmail, createBackOfficeClient, signInOperator } from '../support/operator';
import { registerSuiteServer } from '../support/suiteServer';

const SIGN_IN_PATH = '/admin/sign-in';

const server = registerSuiteServer('postgres');
let operatorEmail, operator, user;

beforeEach(async () => {
  server.context.options.operatorEmails = [];
  operatorEmail = addOperatorEmail(server);
  [operator, user] = await Promise.all([signInOperator(server, operatorEmail), createAccount(server)]);
});

describe('access', () => {
  async function createVisitor() {
    const visitor = createBackOfficeClient(server, { Authorization: `Bearer ${user.token}` });
    await visitor.getPage(SIGN_IN_PATH);
    return visitor;
  }

  function listRoutes() {
    return createAdminRouter(server.context).stack.flatMap(({ route }) =>
      route
        ? {
            isPost: route.methods.post,
            path: route.path.replace(':table', 'coupons').replace(/:\w+/, user.user.id),
          }
        : [],
    );
  }

  test('every route but sign-in sends an ordinary user to sign-in', async () => {
    const visitor = await createVisitor();
    const reachablePaths = [];
    for (const { isPost, path } of listRoutes()) {
      const reply = await (isPost ? visitor.submitForm(path, { isPremium: 'true' }) : visitor.getPage(path));
      if (reply.location !== SIGN_IN_PATH) reachablePaths.push(path);
    }
    expect(reachablePaths).toEqual([SIGN_IN_PATH, SIGN_IN_PATH, '/admin/verify']);
  });

  test("every form refuses another visitor's CSRF token", async () => {
    const { csrfToken } = (await createVisitor()).state;
    const statuses = new Set([(await operator.uploadCsv('coupons', 'title', csrfToken)).status]);
    for (const { path } of listRoutes().filter(({ isPost }) => isPost))
      statuses.add((await operator.submitForm(path, { csrfToken })).status);
    expect([...statuses]).toEqual([403]);
  });

  test('an ordinary address is mailed no code', async () => {
    const reply = await (await createVisitor()).submitForm(SIGN_IN_PATH, { email: user.user.email });
    expect(reply.status).toBe(200);
    expect(server.mail.findCode(user.user.email)).toBeUndefined();
  });

  test("a code for the app's sign-in does not open the back office", async () => {
    await sendRequest(server, 'POST', '/auth/code', { email: operatorEmail });
    const fields = { email: operatorEmail, code: server.mail.findCode(operatorEmail) };
    expect((await (await createVisitor()).submitForm('/admin/verify', fields)).status).toBe(400);
  });

  test('the session cookie is HttpOnly, SameSite and limited to /admin', () => {
    expect(operator.signInReply.setCookie).toMatch(/; Path=\/admin; HttpOnly; SameSite=Lax$/);
  });

  test('the cookie is Secure over HTTPS', async () => {
    const visitor = createBackOfficeClient(server, { 'X-Forwarded-Proto': 'https' });
    expect((await visitor.getPage(SIGN_IN_PATH)).setCookie).toContain('; Secure');
  });

  test.each([
    ['signing out', () => operator.submitForm('/admin/sign-out')],
    ['a day', () => server.advanceClock(DAY_MS)],
    ['removal from OPERATOR_EMAILS', () => (server.context.options.operatorEmails = [])],
  ])('a session ends after %s', async (_description, endSession) => {
    expect((await operator.getPage('/admin')).status).toBe(200);
    await endSession();
    expect((await operator.getPage('/admin')).location).toBe(SIGN_IN_PATH);
  });

  test('an operator cannot read a diary', async () => {
    expect((await operator.getPage('/pets')).status).toBe(401);
    expect((await operator.getPage(`/admin/media/${await uploadImage(user)}`)).status).toBe(404);
  });
});

describe('moderation', () => {
  let post, reader;
  const reviewPost = (decision: string) =>
    operator.submitForm(`/admin/posts/${post.id}/review`, { decision });

  beforeEach(async () => {
    reader = await createAccount(server);
    post = await createPost(user, {
      text: '<script>alert(1)</script>',
      mediaKeys: [await uploadImage(user)],
    });
  });

  test('a post is in the queue from its first report until its review', async () => {
    await addReports(server, post, 1);
    expect((await operator.getPage('/admin')).text).toContain(post.id);
    await reviewPost('restore');
    expect((await operator.getPage('/admin')).text).not.toContain(post.id);
  });

  test('markup in a post, a name and a reason is escaped', async () => {
    await user.request('PATCH', '/me', { displayName: post.text });
    await reader.createResource(`/posts/${post.id}/report`, { reason: post.text });
    const { text } = await operator.getPage('/admin');
    expect(text).toContain('&lt;script&gt;alert(1)');
    expect(text).not.toContain('<script');
  });

  test("an operator sees a hidden post's images", async () => {
    await addReports(server, post, 3);
    expect((await operator.getPage(`/admin/media/${post.mediaKeys[0]}`)).status).toBe(200);
  });

  test('a restored post ignores its old reporters', async () => {
    const oldReporters = await addReports(server, post, 3);
    await reviewPost('restore');
    for (const reporter of oldReporters) await reporter.createResource(`/posts/${post.id}/report`, {});
    await addReports(server, post, 2);
    expect(await isInFeed(reader, post)).toBe(true);
  });

  test('three new reporters hide a restored post again', async () => {
    await addReports(server, post, 3);
    await reviewPost('restore');
    await addReports(server, post, 3);
    expect(await isInFeed(reader, post)).toBe(false);
  });

  test('its old reporters can hide a restored post again once it is edited', async () => {
    const oldReporters = await addReports(server, post, 3);
    await reviewPost('restore');
    await editPost(user, post);
    for (const reporter of oldReporters) await reporter.createResource(`/posts/${post.id}/report`, {});
    expect(await isInFeed(reader, post)).toBe(false);
  });

  describe('after a reported post is edited twice', () => {
    let editedAt;

    beforeEach(async () => {
      await addReports(server, post, 3);
      await editPost(user, post, { text: 'First edit', mediaKeys: [] });
      ({ editedAt } = (await editPost(user, post)).body);
    });

    test('the queue shows the reported version once', async () => {
      const { text } = await operator.getPage('/admin');
      expect(text.split(`href="/admin/media/${post.mediaKeys[0]}"`)).toHaveLength(2);
    });

    test('an operator sees the image that was removed', async () => {
      expect((await operator.getPage(`/admin/media/${post.mediaKeys[0]}`)).status).toBe(200);
    });

    test('a page from before the edits cannot restore it', async () => {
      expect((await reviewPost('restore')).status).toBe(409);
      expect(await isInFeed(reader, post)).toBe(false);
    });

    test('the current page can restore it', async () => {
      await operator.submitForm(`/admin/posts/${post.id}/review`, { decision: 'restore', editedAt });
      expect(await isInFeed(reader, post)).toBe(true);
    });
  });

  test('a removed post cannot be edited', async () => {
    await reviewPost('remove');
    expect((await editPost(user, post)).status).toBe(404);
  });

  test('a suspended author cannot edit their other posts', async () => {
    const otherPost = await createPost(user);
    await reviewPost('suspend');
    expect((await editPost(user, otherPost)).status).toBe(403);
  });

  test('only an operator can restore a removed post', async () => {
    await reviewPost('remove');
    await user.request('POST', `/posts/${post.id}/restore`);
    expect(await isInFeed(reader, post)).toBe(false);
    await reviewPost('restore');
    expect(await isInFeed(reader, post)).toBe(true);
  });

  test('a suspended author cannot post but keeps their diary', async () => {
    await reviewPost('suspend');
    await expect(createPost(user)).rejects.toThrow('403');
    await expect(user.createPet()).resolves.toMatchObject({ name: 'Miso' });
  });

  test("a suspended author's other posts return when the suspension is lifted", async () => {
    const otherPost = await createPost(user);
    await reviewPost('suspend');
    expect(await isInFeed(reader, otherPost)).toBe(false);
    await operator.submitForm(`/admin/accounts/${user.user.id}/suspension`, { isSuspended: 'false' });
    expect(await isInFeed(reader, otherPost)).toBe(true);
  });
});

describe('accounts', () => {
  const setPremium = (isPremium: boolean) =>
    operator.submitForm(`/admin/accounts/${user.user.id}/premium`, { isPremium });
  const hasPremium = async () => (await user.request('GET', '/me')).body.isPremium;

  test('an account is found by its address in any case', async () => {
    const reply = await operator.submitForm('/admin/accounts', { email: user.user.email.toUpperCase() });
    expect(reply.location).toBe(`/admin/accounts/${user.user.id}`);
  });

  test('premium can be granted and revoked', async () => {
    await setPremium(true);
    expect(await hasPremium()).toBe(true);
    await setPremium(false);
    expect(await hasPremium()).toBe(false);
  });

  test("the log names the operator and the account, but not the account's address", async () => {
    await setPremium(true);
    const { text } = await operator.getPage('/admin/log');
    expect(text).toMatch(new RegExp(`${operatorEmail}</td>\\s*<td>Granted Premium.*${user.user.id}`, 's'));
    expect(text).not.toContain(user.user.email);
  });
});

test('missed scans are listed by frequency', async () => {
  const [rareCode, frequentCode] = [randomUUID().toUpperCase(), randomUUID().toUpperCase()];
  for (const code of [frequentCode, frequentCode, rareCode]) await user.request('GET', `/drugs/${code}`);
  expect((await operator.getPage('/admin/missed-scans')).text).toMatch(
    new RegExp(`${frequentCode}.*${rareCode}`, 's'),
  );
});
