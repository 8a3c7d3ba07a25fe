import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('expenses on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, carer, sharedPet, privatePet;

  const buildBody = (fields = {}) => ({
    petIds: [sharedPet.id, privatePet.id],
    amount: '987.65',
    date: '2027-01-05',
    category: 'vet',
    note: 'Check-up',
    ...fields,
  });
  const createExpense = (fields = {}) => owner.createResource('/expenses', buildBody(fields));
  const listAmounts = async (account) => (await account.listItems('/expenses')).map(({ amount }) => amount);

  beforeEach(async () => {
    owner = await createAccount(server);
    carer = await createAccount(server);
    sharedPet = await owner.createPet();
    privatePet = await owner.createPet({ name: 'Biscuit' });
    await setCarer(server, sharedPet.id, carer);
  });

  test('the spec’s fields are enough to create an expense', async () => {
    expect(await createExpense()).toMatchObject({ ...buildBody(), ownerId: owner.user.id });
  });

  test.each([
    [30, '30.00'],
    [0.07, '0.07'],
    ['999999.99', '999999.99'],
  ])('the amount %j is stored as %j', async (amount, expected) => {
    expect((await createExpense({ amount })).amount).toBe(expected);
  });

  test.each([
    { amount: 0 },
    { amount: '-5' },
    { amount: '1000000' },
    { amount: '1.005' },
    { amount: 'ten' },
    { petIds: [] },
  ])('%j is refused', async (fields) => {
    expect((await owner.request('POST', '/expenses', buildBody(fields))).status).toBe(400);
  });

  test('an expense without a currency gets the user’s', async () => {
    const { id } = owner.user;
    await owner.pushWrites([{ type: 'settings', space: id, row: id, set: { currency: 'EUR' } }]);
    expect((await createExpense()).currency).toBe('EUR');
  });

  test('REST refuses a pet that the author cannot see', async () => {
    expect((await carer.request('POST', '/expenses', buildBody())).status).toBe(404);
  });

  test('a push writes no portion for a pet that the author cannot see', async () => {
    const set = buildBody({ petIds: [privatePet.id] });
    const [result] = await carer.pushWrites([
      { type: 'expense', space: carer.user.id, row: crypto.randomUUID(), set },
    ]);
    expect(result.ok).toBe(true);
    expect(await listAmounts(owner)).toEqual([]);
  });

  test('the author lists the expense once', async () => {
    await createExpense();
    expect(await listAmounts(owner)).toEqual(['987.65']);
  });

  test('a carer lists the shared pet’s portion', async () => {
    await createExpense();
    expect(await carer.listItems('/expenses')).toMatchObject([
      buildBody({ petIds: [sharedPet.id], amount: '493.83', ownerId: owner.user.id }),
    ]);
  });

  test('a carer’s replies hold neither the total nor the private pet', async () => {
    const { id } = await createExpense();
    for (const path of ['/sync?since=', '/expenses', `/expenses/${id}`, `/expenses?petId=${sharedPet.id}`]) {
      const reply = JSON.stringify((await carer.request('GET', path)).body);
      expect(reply).toContain('493.83');
      expect(reply).not.toMatch(new RegExp(`987\\.65|Biscuit|${privatePet.id}`));
    }
  });

  test.each(['PATCH', 'DELETE'])('the pet’s owner cannot %s a carer’s expense', async (method) => {
    const { id } = await carer.createResource('/expenses', buildBody({ petIds: [sharedPet.id] }));
    expect((await owner.request(method, `/expenses/${id}`, { amount: '1.00' })).status).toBe(403);
  });

  test('an edit reaches the portion', async () => {
    const { id } = await createExpense();
    await owner.request('PATCH', `/expenses/${id}`, { amount: '30.00' });
    expect(await listAmounts(carer)).toEqual(['15.00']);
  });

  test('removing the shared pet from an expense erases its portion', async () => {
    const { id } = await createExpense();
    await owner.request('PATCH', `/expenses/${id}`, { petIds: [privatePet.id] });
    const { rows } = await carer.pullPage();
    expect(rows.find((row) => row.id === id).data).toEqual({ authorId: owner.user.id, deleted: true });
  });

  test('deleting an expense deletes its portion', async () => {
    const { id } = await createExpense();
    await owner.request('DELETE', `/expenses/${id}`);
    expect(await listAmounts(carer)).toEqual([]);
  });

  test('restoring an expense restores its portion', async () => {
    const { id } = await createExpense();
    await owner.request('DELETE', `/expenses/${id}`);
    await owner.pushWrites([{ type: 'expense', space: owner.user.id, row: id, set: { deleted: false } }]);
    expect(await listAmounts(carer)).toEqual(['493.83']);
  });

  test('a portion freezes once its author has left', async () => {
    const { id } = await carer.createResource('/expenses', buildBody({ petIds: [sharedPet.id] }));
    await setCarer(server, sharedPet.id, carer, { isRemoved: true });
    await carer.request('PATCH', `/expenses/${id}`, { amount: '1.00' });
    expect([await listAmounts(carer), await listAmounts(owner)]).toEqual([['1.00'], ['987.65']]);
  });

  test('deleting a pet keeps the amount and the pet’s name', async () => {
    await createExpense();
    await owner.request('DELETE', `/pets/${privatePet.id}`);
    expect(await owner.listItems('/expenses')).toMatchObject([
      { amount: '987.65', petNames: { [privatePet.id]: 'Biscuit' } },
    ]);
  });
});
