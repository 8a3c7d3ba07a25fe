import { DAY_MS, HOUR_MS, LIMITS } from '@pawmanac/core/limits';
import { describe, expect, test } from 'vitest';
import { createAccount, createEmail, sendRequest } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('sign-in on %s', (backend) => {
  const server = registerSuiteServer(backend);
  const requestCode = (email, headers?) => sendRequest(server, 'POST', '/auth/code', { email }, headers);
  const verifyCode = (email, code = server.mail.findCode(email)) =>
    sendRequest(server, 'POST', '/auth/verify', { email, code });

  async function startSignIn() {
    const email = createEmail();
    await requestCode(email);
    return email;
  }

  test('the mailed code yields a token for a user without a display name', async () => {
    const email = await startSignIn();
    const { body } = await verifyCode(email);
    const profile = await sendRequest(server, 'GET', '/me', undefined, {
      Authorization: `Bearer ${body.token}`,
    });
    expect(profile.body).toMatchObject({ email, displayName: '', isPremium: false });
  });

  test('the address ignores case and surrounding spaces', async () => {
    const email = await startSignIn();
    expect((await verifyCode(` ${email.toUpperCase()} `, server.mail.findCode(email))).body.user.email).toBe(
      email,
    );
  });

  test('a code works once, even when sent twice at once', async () => {
    const email = await startSignIn();
    const replies = await Promise.all([verifyCode(email), verifyCode(email)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('a code expires', async () => {
    const email = await startSignIn();
    server.advanceClock(LIMITS.signInCodeLifetimeMs);
    expect((await verifyCode(email)).body.error.code).toBe('wrong_code');
  });

  test('five wrong guesses end a code', async () => {
    const email = await startSignIn();
    for (let guess = 0; guess < 5; guess++) await verifyCode(email, 'wrong-it');
    expect((await verifyCode(email)).body.error.code).toBe('wrong_code');
  });

  test('an address gets five codes an hour', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await requestCode(email);
    expect((await requestCode(email)).status).toBe(429);
    server.advanceClock(HOUR_MS);
    expect((await requestCode(email)).status).toBe(204);
  });

  test('an IP address gets 100 codes an hour', async () => {
    const replies = await Promise.all(
      Array.from({ length: 101 }, () => requestCode(createEmail(), { 'X-Forwarded-For': '127.0.0.9' })),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('use keeps a token alive past 90 days', async () => {
    const account = await createAccount(server);
    server.advanceClock(89 * DAY_MS);
    await account.request('GET', '/me');
    server.advanceClock(89 * DAY_MS);
    expect((await account.request('GET', '/me')).status).toBe(200);
  });

  test('a token ends after 90 days unused', async () => {
    const account = await createAccount(server);
    server.advanceClock(91 * DAY_MS);
    expect((await account.request('GET', '/me')).status).toBe(401);
  });

  test('signing out ends the token', async () => {
    const account = await createAccount(server);
    await account.request('POST', '/auth/sign-out');
    expect((await account.request('GET', '/me')).status).toBe(401);
  });

  test.each([
    ['user@pawmanac.test', 400],
    ['Sam (user@pawmanac.test)', 400],
    ['@miso.the.cat', 200],
  ])('the display name %j gets status %i', async (displayName, status) => {
    const account = await createAccount(server);
    expect((await account.request('PATCH', '/me', { displayName })).status).toBe(status);
  });

  test('a client cannot make itself premium', async () => {
    const account = await createAccount(server);
    const { body } = await account.request('PATCH', '/me', { displayName: 'Owner', isPremium: true });
    expect(body).toMatchObject({ displayName: 'Owner', isPremium: false });
  });
});
