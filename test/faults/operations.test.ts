import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as startHttpRequest } from 'node:http';
import { LIMITS } from '@pawmanac/core/limits';
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { createAccount, createEmail, sendRequest } from '../support/account';
import { reserveFreePort } from './support/ports';
import { registerSuiteDeployment } from './support/suiteDeployment';

const deployment = registerSuiteDeployment();
let server, account;

beforeAll(async () => {
  server = await deployment.startServer();
  account = await createAccount(server);
});

test('/health answers without a token', async () => {
  expect(await sendRequest(server, 'GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test.each(['/app/', '/admin', '/me'])('%s has security headers', async (path) => {
  const { headers } = await sendRequest(server, 'GET', path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining('default-src'),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});

test('an incomplete S3 setting stops the start and is named', async () => {
  await expect(deployment.startServer({ S3_ACCESS_KEY_ID: 'key' })).rejects.toThrow(
    /S3_URL.*S3_SECRET_ACCESS_KEY/,
  );
});

describe('a database outage', () => {
  afterEach(() => deployment.postgres.start());

  test.each(['/health', '/pets'])('makes %s answer 503', async (path) => {
    await deployment.postgres.crash();

    expect(await account.request('GET', path)).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
  });

  test('needs no restart of the server', async () => {
    await deployment.postgres.crash();
    await account.request('GET', '/pets');

    await deployment.postgres.start();

    expect(await account.createPet()).toMatchObject({ name: 'Miso' });
  });
});

test('sign-in answers 503 until the SMTP server is back', async () => {
  const smtpPort = await reserveFreePort();
  const mailingServer = await deployment.startServer({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });
  const requestCode = async () =>
    (await sendRequest(mailingServer, 'POST', '/auth/code', { email: createEmail() })).status;
  const statusDuringOutage = await requestCode();

  const mail = await startMailCatcher(undefined, smtpPort);
  onTestFinished(mail.close);

  expect([statusDuringOutage, await requestCode()]).toEqual([503, 204]);
});

describe('SIGTERM', () => {
  /** Resolves once the server has read the request's headers. */
  async function startRequest({ url }, method: string, path: string) {
    const headers = {
      Authorization: `Bearer ${account.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    };
    const request = startHttpRequest(url + path, { method, headers });
    const status = once(request, 'response').then(([response]) => response.resume().statusCode);
    await once(request, 'continue');
    return { request, status };
  }

  test('lets a request in progress finish', async () => {
    const stoppingServer = await deployment.startServer();
    const { request, status } = await startRequest(stoppingServer, 'PATCH', '/me');

    const exitCode = stoppingServer.stop();
    await expect.poll(() => stoppingServer.logLines.join()).toContain('shutting down');
    request.end(JSON.stringify({ displayName: 'Owner' }));

    expect({ status: await status, exitCode: await exitCode }).toEqual({ status: 200, exitCode: 0 });
  });

  test('answers a waiting pull', async () => {
    const stoppingServer = await deployment.startServer();
    const { cursor } = await account.pullPage();
    const path = `/sync?since=${cursor}&wait=${LIMITS.pullWaitSeconds}`;
    const { request, status } = await startRequest(stoppingServer, 'GET', path);
    request.end();

    const exitCode = await stoppingServer.stop();

    expect({ status: await status, exitCode }).toEqual({ status: 200, exitCode: 0 });
  });
});

describe('the log', () => {
  let logLines, secrets;

  beforeAll(async () => {
    const loggingServer = await deployment.startServer();
    const [email, diaryText] = [createEmail(), `diary-${randomUUID()}`];
    await sendRequest(loggingServer, 'POST', '/auth/code', { email });
    const code = loggingServer.mail.findCode(email);
    const { token } = (await sendRequest(loggingServer, 'POST', '/auth/verify', { email, code })).body;
    const author = await createAccount(loggingServer, { email });
    const pet = await author.createPet({ name: diaryText });
    const invite = await author.createResource('/invites', { petId: pet.id });
    await author.request('POST', '/invites/redeem', { code: invite.code });
    await author.request('GET', `/drugs/${diaryText}`);
    await author.request('GET', `/${diaryText}?text=${diaryText}`);
    // PostgreSQL and Drizzle both quote the row in the error for a violated constraint.
    await server.context.database.pool.query("alter table sync_rows add check (type <> 'record')");
    await author.createRecord(pet.id, { text: diaryText }).catch(() => undefined);
    await loggingServer.stop();
    logLines = loggingServer.logLines;
    secrets = [email, `"${code}"`, token, author.token, invite.code, diaryText];
  });

  test('has a JSON line for each request', () => {
    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ msg: 'request', method: 'POST', route: '/auth/verify', status: 200 }),
    );
  });

  test('names a failed query by its SQLSTATE', () => {
    const failures = logLines.map((line) => JSON.parse(line)).filter(({ msg }) => msg === 'request failed');

    expect(failures).toMatchObject([{ failure: { code: '23514' } }]);
  });

  test('holds no address, code, token or diary text', () => {
    expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
  });
});
