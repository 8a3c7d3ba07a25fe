import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pawmanac/core/limits';
import { diffFields } from '@pawmanac/core/sync/writes';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

const CHICKEN = {
  name: 'Chicken',
  pricePerKg: '20.00',
  stockG: 1000,
  kcalPer100g: 120,
  proteinPer100g: 22.5,
  fatPer100g: 2.6,
  carbPer100g: 0,
};

describe.each(BACKENDS)('kitchen API on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, chicken;

  const readChicken = () => owner.request('GET', `/ingredients/${chicken.id}`);
  const buildRecipeBody = (fields = {}) => ({
    kind: 'cooked',
    name: 'Stew',
    lines: [{ ingredientId: chicken.id, grams: 300 }],
    servings: 4,
    ...fields,
  });

  function buildBatchWrite(grams) {
    const set = {
      recipeId: randomUUID(),
      name: 'Stew',
      at: new Date(server.context.getTime() + 60_000).toISOString(),
      servings: 4,
      currency: 'GBP',
      lines: [{ ingredientId: chicken.id, name: 'Chicken', grams }],
    };
    return { type: 'batch', space: owner.user.id, row: randomUUID(), set };
  }

  beforeEach(async () => {
    owner = await createAccount(server);
    chicken = await owner.createResource('/ingredients', CHICKEN);
  });

  test('an ingredient is returned with the fields it was given', () => {
    expect(chicken).toMatchObject({ ...CHICKEN, ownerId: owner.user.id });
  });

  test('an ingredient with only a name has unknown figures and no price', async () => {
    expect(await owner.createResource('/ingredients', { name: 'Leftovers' })).toMatchObject({
      pricePerKg: null,
      kcalPer100g: null,
      stockG: 0,
    });
  });

  test('a numeric price is returned as a decimal string', async () => {
    expect(
      (await owner.request('PATCH', `/ingredients/${chicken.id}`, { pricePerKg: 7.5 })).body.pricePerKg,
    ).toBe('7.50');
  });

  test('an ingredient that was read can be sent back unchanged', async () => {
    expect((await owner.request('PATCH', `/ingredients/${chicken.id}`, chicken)).body).toEqual(chicken);
  });

  test('a recipe is returned with the fields it was given', async () => {
    expect(await owner.createResource('/recipes', buildRecipeBody())).toMatchObject(buildRecipeBody());
  });

  test('edited lines are returned as they were sent', async () => {
    const recipe = await owner.createResource('/recipes', buildRecipeBody());
    const rice = await owner.createResource('/ingredients', { name: 'Rice' });
    const lines = [rice, chicken, chicken].map(({ id }, index) => ({ ingredientId: id, grams: index + 1 }));
    expect((await owner.request('PATCH', `/recipes/${recipe.id}`, { lines })).body.lines).toEqual(lines);
  });

  test("a PATCH of one line and a device's offline edit of another both survive", async () => {
    const buildLines = (...weights) => weights.map((grams) => ({ ingredientId: chicken.id, grams }));
    const recipe = await owner.createResource('/recipes', buildRecipeBody({ lines: buildLines(300, 300) }));
    const offlineEdit = diffFields('recipe', recipe, { lines: buildLines(300, 50) });
    await owner.request('PATCH', `/recipes/${recipe.id}`, { lines: buildLines(400, 300) });
    await owner.pushWrites([{ type: 'recipe', space: owner.user.id, row: recipe.id, set: offlineEdit }]);
    expect((await owner.request('GET', `/recipes/${recipe.id}`)).body.lines).toEqual(buildLines(400, 50));
  });

  test('a recipe at the limit of edited lines refuses another line, but not other edits', async () => {
    const recipe = await owner.createResource('/recipes', buildRecipeBody());
    const buildRemovals = (length) =>
      Object.fromEntries(Array.from({ length }, () => [`lines:${randomUUID()}.0`, null]));
    const sets = [buildRemovals(LIMITS.editedElements), buildRemovals(1), { name: 'Renamed' }];
    const results = await owner.pushWrites(
      sets.map((set) => ({ type: 'recipe', space: owner.user.id, row: recipe.id, set })),
    );
    expect(results.map(({ error }) => error?.code)).toEqual([undefined, 'limit_exceeded', undefined]);
  });

  test("a recipe cannot use another user's ingredient", async () => {
    const otherUser = await createAccount(server);
    await expect(otherUser.createResource('/recipes', buildRecipeBody())).rejects.toThrow('400: lines');
  });

  test('batches pushed by two devices both reduce stockG', async () => {
    await Promise.all([owner.pushWrites([buildBatchWrite(300)]), owner.pushWrites([buildBatchWrite(300)])]);
    expect((await readChicken()).body.stockG).toBe(400);
  });

  test('writing stockG overrides earlier batches', async () => {
    await owner.pushWrites([buildBatchWrite(300)]);
    expect((await owner.request('PATCH', `/ingredients/${chicken.id}`, { stockG: 900 })).body.stockG).toBe(
      900,
    );
  });

  test.each([
    { stockG: -1 },
    { stockG: '5' },
    { pricePerKg: -1 },
    { pricePerKg: 'free' },
    { proteinPer100g: 101 },
    { nutrients: { gold: 1 } },
  ])('an ingredient edit with %j is refused whole', async (fields) => {
    const { status } = await owner.request('PATCH', `/ingredients/${chicken.id}`, {
      name: 'Renamed',
      stockG: 5,
      ...fields,
    });
    expect([status, (await readChicken()).body]).toEqual([400, chicken]);
  });

  test.each([
    ['servings', 0],
    ['servings', 1.5],
    ['kind', 'baked'],
    ['lines', [{ ingredientId: '00000000-0000-4000-8000-000000000000', grams: 0 }]],
  ])('a recipe with %s = %j is refused by field name', async (field, value) => {
    const { body } = await owner.request('POST', '/recipes', buildRecipeBody({ [field]: value }));
    expect(body.error).toMatchObject({ code: 'invalid', message: expect.stringContaining(field) });
  });

  test('an unused ingredient is deleted', async () => {
    await owner.request('DELETE', `/ingredients/${chicken.id}`);
    expect((await readChicken()).status).toBe(404);
  });

  test('an ingredient in use is archived: unlisted, but still readable', async () => {
    await owner.createResource('/recipes', buildRecipeBody());
    await owner.request('DELETE', `/ingredients/${chicken.id}`);
    expect(await owner.listItems('/ingredients')).toEqual([]);
    expect((await readChicken()).body).toMatchObject({ name: 'Chicken', archived: true });
  });

  test('another user cannot read an ingredient', async () => {
    const otherUser = await createAccount(server);
    expect((await otherUser.request('GET', `/ingredients/${chicken.id}`)).status).toBe(404);
  });

  test('GET /taboos lists food, species, severity and reason', async () => {
    expect((await owner.listItems('/taboos'))[0]).toMatchObject({
      food: 'Onion',
      species: ['cat', 'dog'],
      severity: 'toxic',
      reason: expect.stringContaining('anaemia'),
    });
  });

  test('GET /foods lists the USDA, measured-bone and bone-in foods', async () => {
    expect(await owner.listItems('/foods')).toHaveLength(355 + 18 + 15);
  });
});
