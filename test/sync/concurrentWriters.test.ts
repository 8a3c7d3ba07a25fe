import { changeSpaces } from '@pawmanac/server/spaces/commit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { openDevice } from '../support/device';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

const server = registerSuiteServer('postgres');
const WRITER_COUNT = 8;

/** For each writer, its pushes; for each push, the index of the pet that each record goes to. */
const planArbitrary = fc.array(
  fc.array(fc.array(fc.nat(1), { minLength: 1, maxLength: 6 }), { minLength: 5, maxLength: 10 }),
  { minLength: WRITER_COUNT, maxLength: WRITER_COUNT },
);

async function countLockWaiters() {
  const { rowCount } = await server.context.database.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

test('a carer who is removed while their push waits for the lock is refused', async () => {
  const [owner, carer] = await Promise.all([createAccount(server), createAccount(server)]);
  const pet = await owner.createPet();
  await setCarer(server, pet.id, carer);

  const { pushing } = await changeSpaces(server.context, [pet.id], async ({ spaces }) => {
    const now = new Date();
    await spaces.putMember({
      space: pet.id,
      userId: carer.user.id,
      role: 'carer',
      joinedAt: now,
      leftAt: now,
    });
    const pushing = carer.pushWrites([buildRecordWrite(pet.id)]);
    await expect.poll(countLockWaiters, { timeout: 10_000 }).toBe(1);
    return { pushing };
  });

  expect(await pushing).toMatchObject([{ error: { code: 'not_found' } }]);
});

test('a reader paging beside 8 concurrent writers misses no row', async () => {
  await fc.assert(
    fc.asyncProperty(planArbitrary, async (plan) => {
      const owner = await createAccount(server);
      const pets = [await owner.createPet(), await owner.createPet()];
      const reader = await openDevice(server, owner, { pageSize: 7 });
      const writtenIds = new Set();

      async function runWriter(pushes: number[][]) {
        const carer = await createAccount(server);
        for (const pet of pets) await setCarer(server, pet.id, carer);
        for (const petIndexes of pushes) {
          const writes = petIndexes.map((petIndex) => buildRecordWrite(pets[petIndex].id));
          await carer.pushWrites(writes);
          for (const { row } of writes) writtenIds.add(row);
        }
      }

      let isWriting = true;
      const writers = Promise.all(plan.map(runWriter)).finally(() => (isWriting = false));
      while (isWriting) await reader.runSyncRound();
      await writers;
      await reader.runSyncRound();

      expect(new Set(reader.listEntities('record').map(({ id }) => id))).toEqual(writtenIds);
    }),
    { numRuns: 3, endOnFailure: true },
  );
});
