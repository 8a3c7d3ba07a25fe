import { LIMITS, MINUTE_MS } from '@pawmanac/core/limits';
import { createApp } from '@pawmanac/server/app';
import { startHttpListener } from '@pawmanac/server/http/listen';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createAccount } from '../support/account';
import { openDevice } from '../support/device';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

const REQUESTS_PER_MINUTE = 100;

describe.each(BACKENDS)('the request limit on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let now, limitedServer, account;

  /** Another app on the same database, with a stopped clock. */
  async function startLimitedServer() {
    const context = {
      ...server.context,
      getTime: () => now,
      options: { requestsPerMinute: REQUESTS_PER_MINUTE },
    };
    const { url, close } = await startHttpListener(createApp(context), '127.0.0.1', 0);
    onTestFinished(() => close());
    return { url, context };
  }

  async function sendRequests(caller, requestCount: number) {
    const replies = await Promise.all(
      Array.from({ length: requestCount }, () => caller.request('GET', '/me')),
    );
    return new Set(replies.map(({ status }) => status));
  }

  beforeEach(async () => {
    now = Date.parse('2026-01-01T12:00:15Z');
    limitedServer = await startLimitedServer();
    account = await createAccount(limitedServer);
  });

  test('allows every request up to the limit', async () => {
    expect(await sendRequests(account, REQUESTS_PER_MINUTE)).toEqual(new Set([200]));
  });

  test('refuses the next request and says when to retry', async () => {
    await sendRequests(account, REQUESTS_PER_MINUTE);

    const { status, headers } = await account.request('GET', '/me');

    expect([status, headers.get('retry-after')]).toEqual([429, '45']);
  });

  test('ends with the minute', async () => {
    await sendRequests(account, REQUESTS_PER_MINUTE);

    now += MINUTE_MS;

    expect(await sendRequests(account, REQUESTS_PER_MINUTE)).toEqual(new Set([200]));
  });

  test('does not affect another user', async () => {
    await sendRequests(account, REQUESTS_PER_MINUTE);

    expect(await sendRequests(await createAccount(limitedServer), 1)).toEqual(new Set([200]));
  });

  test('adds up the requests to two servers', async () => {
    const sameUser = await createAccount(await startLimitedServer(), { email: account.user.email });
    await sendRequests(account, REQUESTS_PER_MINUTE / 2);
    await sendRequests(sameUser, REQUESTS_PER_MINUTE / 2);

    expect(await sendRequests(sameUser, 1)).toEqual(new Set([429]));
  });
});

describe('a large import', () => {
  const server = registerSuiteServer('postgres');
  const SAMPLE_ROW_COUNT = 5000;

  test('needs so few requests per row that the largest stays under one minute’s limit', async () => {
    const account = await createAccount(server);
    const pet = await account.createPet();
    const device = await openDevice(server, account);
    await device.saveWrites(Array.from({ length: SAMPLE_ROW_COUNT }, () => buildRecordWrite(pet.id)));
    let requestCount = 0;
    server.setFault(() => void (requestCount += 1));

    while (device.getQueue().pending.length > 0) await device.runSyncRound();

    expect((requestCount * LIMITS.importRows) / SAMPLE_ROW_COUNT).toBeLessThan(
      LIMITS.requestsPerUserPerMinute,
    );
  });
});
