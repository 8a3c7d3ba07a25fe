import { randomUUID } from 'node:crypto';
import { buildExpenseCreate } from '@pawmanac/core/expenses/writes';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { applyWrites } from '@pawmanac/server/sync/push';
import { getDateDaysAgo, type DemoHousehold } from './household';

const CURRENCY = 'USD';
const HISTORY_DAYS = 420;

export async function seedExpenses({ context, owner, carer, catId, dogId }: DemoHousehold): Promise<void> {
  const cat = { id: catId, name: 'Miso' };
  const dog = { id: dogId, name: 'Biscuit' };
  const recurringExpenses = [
    {
      payer: owner,
      pets: [dog],
      category: 'food',
      note: 'Dry food, 12 kg',
      hundredths: 5490,
      daysAgo: 0,
      intervalDays: 32,
    },
    {
      payer: owner,
      pets: [cat, dog],
      category: 'treats',
      note: '',
      hundredths: 875,
      daysAgo: 0,
      intervalDays: 19,
    },
    {
      payer: carer,
      pets: [cat],
      category: 'litter',
      note: 'Clumping litter',
      hundredths: 1399,
      daysAgo: 1,
      intervalDays: 24,
    },
    {
      payer: owner,
      pets: [cat],
      category: 'food',
      note: 'Wet food, 24 cans',
      hundredths: 2880,
      daysAgo: 3,
      intervalDays: 23,
    },
    {
      payer: owner,
      pets: [cat],
      category: 'vet',
      note: 'Check-up and blood test',
      hundredths: 11800,
      daysAgo: 5,
      intervalDays: 130,
    },
    {
      payer: owner,
      pets: [cat, dog],
      category: 'insurance',
      note: '',
      hundredths: 4600,
      daysAgo: 6,
      intervalDays: 30,
    },
    {
      payer: owner,
      pets: [dog],
      category: 'grooming',
      note: 'Bath and nail trim',
      hundredths: 3500,
      daysAgo: 16,
      intervalDays: 70,
    },
    {
      payer: owner,
      pets: [dog],
      category: 'toys',
      note: 'Rope toy',
      hundredths: 1150,
      daysAgo: 27,
      intervalDays: 95,
    },
  ];

  for (const { payer, daysAgo, intervalDays, ...fields } of recurringExpenses) {
    const writes = Array.from({ length: Math.ceil(HISTORY_DAYS / intervalDays) }, (_, index) =>
      buildExpenseCreate({
        ...fields,
        id: randomUUID(),
        userId: payer.id,
        currency: CURRENCY,
        date: getDateDaysAgo(daysAgo + index * intervalDays),
      }),
    );
    await applyWrites(context, payer, writes);
  }
  for (const user of [owner, carer]) {
    await applyWrites(context, user, [
      buildCreate({ type: 'settings', space: user.id, id: user.id }, { currency: CURRENCY }),
    ]);
  }
  await applyWrites(context, owner, [
    buildCreate(
      { type: 'budget', space: owner.id, id: randomUUID() },
      { petId: null, amount: '350.00', currency: CURRENCY },
    ),
  ]);
}
