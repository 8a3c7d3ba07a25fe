import { randomUUID } from 'node:crypto';
import { toInstant } from '@pawmanac/core/dates/calendarDate';
import { createIngredientFromFood } from '@pawmanac/core/kitchen/ingredients';
import type { RowData, Write } from '@pawmanac/core/sync/protocol';
import { applyWrites } from '@pawmanac/server/sync/push';
import { getDateDaysAgo, type DemoHousehold } from './household';

const PANTRY = {
  thigh: { name: 'Chicken thigh, skinless (stewed)', pricePerKg: 7.5, stockG: 2400 },
  heart: { name: 'Chicken heart (raw)', pricePerKg: 5.2, stockG: 300 },
  neck: { name: 'Chicken neck with skin, bone in (raw)', pricePerKg: 2.8, stockG: 500 },
  liver: { name: 'Chicken liver (raw)', pricePerKg: 3.6, stockG: 250 },
  kidney: { name: 'Beef kidney (raw)', pricePerKg: null, stockG: 0 },
  rice: { name: 'Brown rice (cooked)', pricePerKg: 0.9, stockG: 3000 },
  pumpkin: { name: 'Pumpkin (boiled)', pricePerKg: 2.1, stockG: 200 },
  eggshell: { name: 'Eggshell powder', pricePerKg: 38, stockG: 180 },
};

const RECIPES = [
  {
    name: 'Miso’s raw mix',
    kind: 'rawBones',
    species: 'cat',
    servings: 5,
    grams: { heart: 460, neck: 210, liver: 40, kidney: 40 },
  },
  {
    name: 'Chicken and pumpkin rice',
    kind: 'dogRice',
    species: 'dog',
    servings: 3,
    grams: { thigh: 1400, rice: 1200, pumpkin: 450, eggshell: 16 },
  },
];

export async function seedKitchen({ context, owner }: DemoHousehold): Promise<void> {
  const foods = await context.database.stores.catalogs.listItems('foods');
  const buildWrite = (type: string, set: RowData): Write => ({
    type,
    space: owner.id,
    row: randomUUID(),
    set,
  });
  const countedAt = toInstant(getDateDaysAgo(2), '18:00');
  const ingredientIds = new Map<string, string>();
  const writes: Write[] = [];

  for (const [key, { name, pricePerKg, stockG }] of Object.entries(PANTRY)) {
    const food = foods.find((candidate) => candidate.name === name);
    if (!food) throw new Error(`the foods catalogue has no item named ${name}`);
    const write = buildWrite('ingredient', { ...createIngredientFromFood(food, name), pricePerKg });
    ingredientIds.set(key, write.row);
    writes.push(
      write,
      buildWrite('stockMovement', { ingredientId: write.row, at: countedAt, kind: 'count', grams: stockG }),
    );
  }
  for (const { grams: gramsByKey, ...recipe } of RECIPES) {
    const lines = Object.entries(gramsByKey).map(([key, grams]) => ({
      ingredientId: ingredientIds.get(key),
      grams,
    }));
    writes.push(buildWrite('recipe', { ...recipe, lines }));
  }
  await applyWrites(context, owner, writes);
}
