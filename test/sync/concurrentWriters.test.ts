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
