import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buildExpenseCreate } from '@pawmanac/core/expenses/writes';
import { createMediaKey, getPosterKey } from '@pawmanac/core/media/keys';
import { seedDemo } from '../../dev/server/demo';
import { DEMO_EMAILS, getDateDaysAgo } from '../../dev/server/demo/household';
import { CAT_PHOTO_PATH } from '../journeys/support/actions';
import { createMedicine, createReminder } from '../journeys/support/care';
import { createMember } from '../journeys/support/community';
import { createRecipe } from '../journeys/support/kitchen';
import { createAccount, type TestAccount } from '../support/account';
import { CAT_VIDEO_PATH } from '../support/attachments';
import type { TestServer } from '../support/server';

export interface Household {
  /** Undefined while signed out. */
  account?: TestAccount;
  /** The values of the `:name` parameters in a view's path. */
  pathParams?: Record<string, string>;
}

export const LONG_NAMES = {
  owner: 'Alexandria Featherstonehaugh-Cholmondeley',
  carer: 'Maximiliane von Hohenzollern-Sigmaringen',
  pet: 'Duchess Marmalade Whiskerington the Third of Upper Snoring',
  medicine: 'Amoxicillin and clavulanate potassium oral suspension',
  dose: '1.25 ml stirred into wet food',
  reminder: 'Clean the water fountain and change its charcoal filter',
  item: 'Hydrolysed protein veterinary diet with salmon and sweet potato',
  expense: 'Dental surgery with four extractions and an overnight stay',
  record: 'Jumped onto the wardrobe for the first time since the operation, and slept there all afternoon',
  recordType: 'Water drunk from the upstairs bathroom fountain',
  recipe: 'Sunday batch of chicken hearts and necks for sensitive stomachs',
  ingredient: 'Freeze-dried green-lipped mussels with garlic from the market',
};

const OTHER_PETS = [
  { name: '宇宙无敌超级可爱的橘色胖胖小狮子王子殿下', breed: 'British Shorthair', dailyFeedG: 55 },
  { name: 'Supercalifragilisticexpialidocious', species: 'dog', breed: 'Cavalier King Charles Spaniel' },
  { name: 'Sir Bartholomew Wigglesworth Junior', species: 'dog', breed: 'Bernese Mountain Dog' },
  { name: 'Professor Fluffington McSnugglebottom' },
  { name: 'Princess Consuela Bananahammock' },
  { name: 'Captain Archibald Thunderpaws', species: 'dog' },
  { name: 'Lady Penelope Pumpernickel' },
  { name: '糯米团子小朋友', species: 'dog' },
  { name: 'Bo' },
  { name: 'Grandmother Willow of the Garden', status: 'deceased', deathDate: getDateDaysAgo(200) },
];

async function uploadMedia(account: TestAccount) {
  const photoKey = createMediaKey(account.user.id, randomUUID(), 'photo');
  const videoKey = createMediaKey(account.user.id, randomUUID(), 'video');
  const posterKey = getPosterKey(videoKey);
  await account.uploadFile(await readFile(CAT_PHOTO_PATH), photoKey);
  await account.uploadFile(await readFile(CAT_VIDEO_PATH), videoKey);
  await account.uploadFile(await readFile(CAT_PHOTO_PATH), posterKey);
  return { photoKey, mediaKeys: [photoKey, videoKey, posterKey] };
}

async function addDiaryEntries(account: TestAccount, petId: string) {
  const { photoKey, mediaKeys } = await uploadMedia(account);
  await account.pushWrites([
    { type: 'pet', space: petId, row: petId, set: { name: LONG_NAMES.pet, photoKey } },
  ]);
  const recordType = await account.createResource('/record-types', {
    name: LONG_NAMES.recordType,
    hasValue: true,
    unit: 'millilitres',
  });
  await account.createRecord(petId, { typeId: recordType.id, value: 1250.5 });
  await account.createRecord(petId, { text: LONG_NAMES.record, mediaKeys });
  const deletedRecord = await account.createRecord(petId, { text: LONG_NAMES.reminder });
  await account.request('DELETE', `/records/${deletedRecord.id}`);
  await account.pushWrites([
    buildExpenseCreate({
      id: randomUUID(),
      userId: account.user.id,
      pets: await account.listItems('/pets'),
      category: 'vet',
      note: LONG_NAMES.expense,
      hundredths: 1_234_567,
      currency: 'USD',
      date: getDateDaysAgo(0),
    }),
  ]);
}

async function addCareEntries(account: TestAccount, petId: string) {
  await createReminder(account, petId, { title: LONG_NAMES.reminder, timeZone: 'UTC' });
  await account.createResource('/items', { name: LONG_NAMES.item, qty: 1250, unit: 'grams' });
  await account.createResource('/invites', { petId });
  const medicineId = await createMedicine(account, petId, {
    name: LONG_NAMES.medicine,
    dose: LONG_NAMES.dose,
    startDate: getDateDaysAgo(2),
    timeZone: 'America/Los_Angeles',
    supply: 3,
  });
  const dose = {
    taskType: 'medicine',
    taskId: medicineId,
    title: LONG_NAMES.medicine,
    dose: LONG_NAMES.dose,
  };
  await account.pushWrites([
    { type: 'completion', space: petId, row: randomUUID(), set: { ...dose, at: new Date().toISOString() } },
  ]);
  return medicineId;
}

async function addCookedRecipe(account: TestAccount) {
  const lineInputs = [
    { name: LONG_NAMES.ingredient, grams: 25, pricePerKg: 189.5 },
    { name: 'Chicken neck with skin, bone in (raw)', grams: 12_500, pricePerKg: 2.8 },
  ];
  const fields = { name: LONG_NAMES.recipe, servings: 14 };
  const recipe = await createRecipe(account, lineInputs, { ...fields, kind: 'rawBones', species: 'cat' });
  const batch = {
    ...fields,
    recipeId: recipe.id,
    at: new Date().toISOString(),
    currency: 'USD',
    lines: lineInputs.map((line, index) => ({ ...line, ingredientId: recipe.lines[index].ingredientId })),
  };
  await account.pushWrites([{ type: 'batch', space: account.user.id, row: randomUUID(), set: batch }]);
  return recipe.id;
}

/** The demo household on premium, extended to 12 pets and given long names. */
export async function createLargeHousehold(server: TestServer): Promise<Household> {
  await seedDemo(server.context);
  await createAccount(server, { email: DEMO_EMAILS.carer, displayName: LONG_NAMES.carer });
  const account = await createAccount(server, {
    email: DEMO_EMAILS.owner,
    displayName: LONG_NAMES.owner,
    isPremium: true,
  });
  const petId = (await account.listItems('/pets')).find(({ species }) => species === 'cat').id;
  for (const pet of OTHER_PETS) await account.createPet({ birthDate: getDateDaysAgo(4000), ...pet });
  await addDiaryEntries(account, petId);
  const blockedMember = await createMember(server, 'Wolfeschlegelsteinhausenbergerdorff Pet Supplies');
  await account.createResource('/blocks', { userId: blockedMember.user.id });
  await account.request('PUT', '/community/guidelines');
  const questions = await account.listItems('/posts?kind=question');
  return {
    account,
    pathParams: {
      petId,
      medicineId: await addCareEntries(account, petId),
      recipeId: await addCookedRecipe(account),
      questionId: questions.find(({ authorId }) => authorId === account.user.id).id,
    },
  };
}

export async function createEmptyHousehold(server: TestServer): Promise<Household> {
  return { account: await createAccount(server) };
}

/** One pet without entries and one recipe without lines, for the empty state of the views that need them. */
export async function createMinimalHousehold(server: TestServer): Promise<Household> {
  const account = await createAccount(server, { displayName: 'Ada' });
  const pet = await account.createPet();
  const recipe = await createRecipe(account, []);
  return { account, pathParams: { petId: pet.id, recipeId: recipe.id } };
}
