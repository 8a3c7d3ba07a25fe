import { randomUUID } from 'node:crypto';
import type { User } from '@pawmanac/core/accounts/user';
import { toInstant } from '@pawmanac/core/dates/calendarDate';
import { BUILT_IN_TYPE_IDS, type BuiltInTypeKey } from '@pawmanac/core/records/builtInTypes';
import type { RowData, Write } from '@pawmanac/core/sync/protocol';
import { issueCredentials, updateUser } from '@pawmanac/server/auth/users';
import type { ServerContext } from '@pawmanac/server/context';
import { changeSpaces } from '@pawmanac/server/spaces/commit';
import { applyWrites } from '@pawmanac/server/sync/push';
import { DEMO_EMAILS, getDateDaysAgo, type DemoHousehold } from './household';

async function createUser(context: ServerContext, email: string, displayName: string): Promise<User> {
  const { user } = await issueCredentials(context, email);
  return updateUser(context, user.id, { displayName });
}

export function buildRecord(
  petId: string,
  typeKey: BuiltInTypeKey,
  daysAgo: number,
  time: string,
  fields: RowData,
): Write {
  return {
    type: 'record',
    space: petId,
    row: randomUUID(),
    set: { typeId: BUILT_IN_TYPE_IDS[typeKey], at: toInstant(getDateDaysAgo(daysAgo), time), ...fields },
  };
}

export async function seedDiary(context: ServerContext): Promise<DemoHousehold> {
  const owner = await createUser(context, DEMO_EMAILS.owner, 'Demo owner');
  const carer = await createUser(context, DEMO_EMAILS.carer, 'Demo carer');
  const catId = randomUUID();
  const dogId = randomUUID();
  await applyWrites(context, owner, [
    {
      type: 'pet',
      space: catId,
      row: catId,
      set: {
        name: 'Miso',
        species: 'cat',
        breed: 'Domestic (mixed breed)',
        sex: 'female',
        birthDate: getDateDaysAgo(3000),
        neutered: true,
        neuterDate: getDateDaysAgo(2800),
        dailyFeedG: 60,
      },
    },
    {
      type: 'pet',
      space: dogId,
      row: dogId,
      set: {
        name: 'Biscuit',
        species: 'dog',
        breed: 'Labrador Retriever',
        sex: 'male',
        birthDate: getDateDaysAgo(1200),
        dailyFeedG: 380,
      },
    },
    { type: 'petOrder', space: owner.id, row: catId, set: { sortIndex: 0 } },
    buildRecord(catId, 'bloodGlucose', 1, '07:50', { value: 9.4, unit: 'mmol/L', text: 'Before breakfast' }),
    buildRecord(dogId, 'care', 1, '18:15', { text: 'Bath and nail trim' }),
    buildRecord(catId, 'checkUp', 6, '10:30', { text: 'Teeth fine. Recheck in three months.' }),
    buildRecord(dogId, 'vaccine', 20, '15:00', { text: 'Rabies' }),
    buildRecord(dogId, 'deworming', 45, '09:00', {}),
  ]);
  await changeSpaces(context, [catId], ({ spaces }) =>
    spaces.putMember({ space: catId, userId: carer.id, role: 'carer', joinedAt: new Date(), leftAt: null }),
  );
  await applyWrites(context, carer, [
    buildRecord(catId, 'note', 2, '20:05', { text: 'Drank more than usual this evening.' }),
  ]);
  return { context, owner, carer, catId, dogId };
}
