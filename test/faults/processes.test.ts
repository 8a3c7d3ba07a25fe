import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { DAY_MS, LIMITS, MINUTE_MS } from '@pawmanac/core/limits';
import { beforeAll, expect, test } from 'vitest';
import { createAccount, createEmail, sendRequest } from '../support/account';
import { registerSuiteDeployment } from './support/suiteDeployment';

/** Long enough for a pull to start waiting. If it has not, it still returns the change. */
const PULL_START_DELAY_MS = 500;
/** Shorter than the pull's wait, so that only a notification ends the pull in time. */
const WAKE_TEST_TIMEOUT_MS = 50_000;

const deployment = registerSuiteDeployment();
let first, second;

beforeAll(async () => {
  [first, second] = await Promise.all([deployment.startServer(), deployment.startServer()]);
});

/** A process also ends its waits when it reconnects to the database. */
async function waitForRows(account, cursor: string) {
  const page = await account.pullPage(cursor, `&wait=${LIMITS.pullWaitSeconds}`);
  return page.rows.length > 0 ? page : waitForRows(account, cursor);
}

async function pullWhileWriting(reader, writer) {
  const readingAccount = await createAccount(reader);
  const writingAccount = await createAccount(writer, { email: readingAccount.user.email });
  const { cursor } = await readingAccount.pullPage();
  const waitingPull = waitForRows(readingAccount, cursor);
  await waitForTimeout(PULL_START_DELAY_MS);
  await writingAccount.createPet();
  return waitingPull;
}

test('processes that start together apply each migration once', async () => {
  const { rows } = await first.context.database.pool.query(
    'select distinct count(*)::integer as "runCount" from drizzle.__drizzle_migrations group by hash',
  );

  expect(rows).toEqual([{ runCount: 1 }]);
});

test('a code from one process signs in on the other', async () => {
  const email = createEmail();
  await sendRequest(first, 'POST', '/auth/code', { email });

  const reply = await sendRequest(second, 'POST', '/auth/verify', {
    email,
    code: first.mail.findCode(email),
  });

  expect(reply.body.user).toMatchObject({ email });
});

test('the limit on codes counts concurrent requests to both processes', async () => {
  const email = createEmail();
  const requests = Array.from({ length: 12 }, (_, index) =>
    sendRequest(index % 2 ? first : second, 'POST', '/auth/code', { email }),
  );

  const acceptedReplies = (await Promise.all(requests)).filter(({ status }) => status === 204);

  expect(acceptedReplies).toHaveLength(LIMITS.signInCodesPerAddressPerHour);
});

test('wrong guesses on one process use up the code on the other', async () => {
  const email = createEmail();
  await sendRequest(first, 'POST', '/auth/code', { email });
  for (let guessCount = 0; guessCount < LIMITS.signInCodeGuesses; guessCount++)
    await sendRequest(first, 'POST', '/auth/verify', { email, code: 'xxxxxxxx' });

  const reply = await sendRequest(second, 'POST', '/auth/verify', {
    email,
    code: first.mail.findCode(email),
  });

  expect(reply.body.error.code).toBe('wrong_code');
});

test(
  'a write through one process ends a pull that waits on the other',
  { timeout: WAKE_TEST_TIMEOUT_MS },
  async () => {
    expect(await pullWhileWriting(first, second)).toMatchObject({ rows: [{ type: 'pet' }] });
  },
);

test(
  'processes wake each other again after a database crash',
  { timeout: WAKE_TEST_TIMEOUT_MS },
  async () => {
    await deployment.postgres.crash();
    await deployment.postgres.start();

    expect(await pullWhileWriting(first, second)).toMatchObject({ rows: [{ type: 'pet' }] });
  },
);

test('a job is skipped while another process holds its lock', async () => {
  const { runExclusively } = first.context.database;
  let didSecondRun;

  await runExclusively(
    'job',
    async () => (didSecondRun = await runExclusively('job', async () => undefined)),
  );

  expect(didSecondRun).toBe(false);
});

test('processes that start together purge an expired entry once', async () => {
  const account = await createAccount(first);
  const record = await account.createRecord((await account.createPet()).id);
  await account.request('DELETE', `/records/${record.id}`);
  const { rows } = await first.context.database.pool.query(
    'update sync_rows set deleted_at = $1 where id = $2 returning version',
    [new Date(Date.now() - LIMITS.deletedRetentionMs - DAY_MS), record.id],
  );
  const { cursor } = await account.pullPage();

  await Promise.all([deployment.startServer(), deployment.startServer()]);

  await expect
    .poll(() => account.pullPage(cursor), { timeout: MINUTE_MS })
    .toMatchObject({ rows: [{ version: rows[0].version + 1, data: { purged: true } }] });
});
