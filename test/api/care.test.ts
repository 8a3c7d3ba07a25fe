import { DAY_MS, HOUR_MS } from '@pawmanac/core/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('care collections on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, pet, fields, reminder;

  const patchReminder = (account, body) => account.request('PATCH', `/reminders/${reminder.id}`, body);

  beforeEach(async () => {
    owner = await createAccount(server);
    pet = await owner.createPet();
    const fireAt = new Date(Date.now() - HOUR_MS).toISOString();
    fields = { petId: pet.id, itemId: null, title: 'Brush', fireAt, repeat: 'daily', done: false };
    reminder = await owner.createResource('/reminders', fields);
  });

  test('a reminder needs only its plain fields', () => {
    expect(reminder).toMatchObject(fields);
  });

  test('a reminder without a pet can be created done', async () => {
    const body = { title: 'Buy litter', fireAt: '2099-01-01T10:00:00.000Z', done: true };
    expect(await owner.createResource('/reminders', body)).toMatchObject({ ...body, petId: null });
  });

  test('done can be set and cleared', async () => {
    expect((await patchReminder(owner, { done: true })).body.done).toBe(true);
    expect((await patchReminder(owner, { done: false })).body.done).toBe(false);
  });

  test('done covers one occurrence only', async () => {
    await patchReminder(owner, { done: true });
    server.advanceClock(DAY_MS);
    expect(await owner.listItems('/reminders')).toMatchObject([{ done: false }]);
  });

  test("a carer can tick the owner's reminder but not edit it", async () => {
    const carer = await createAccount(server);
    await setCarer(server, pet.id, carer);
    expect((await patchReminder(carer, { done: true })).body.done).toBe(true);
    expect((await patchReminder(carer, { title: 'Other' })).status).toBe(403);
  });

  test.each([{ timeZone: 'Mars/Olympus' }, { repeat: 'often' }, { interval: 0 }, { done: 'yes' }])(
    'a reminder with %j is refused',
    async (body) => {
      expect((await patchReminder(owner, body)).status).toBe(400);
    },
  );

  test('an item reminds 7 days ahead by default', async () => {
    const body = { name: 'Kibble', category: 'Food', qty: 2, openedAt: null, expiresAt: '2030-01-01' };
    expect(await owner.createResource('/items', body)).toMatchObject({ ...body, remindDaysBefore: 7 });
  });

  test('a feed log keeps its fields', async () => {
    const body = { petId: pet.id, at: '2027-01-01T08:00:00.000Z', food: 'Kibble', grams: 30.5 };
    expect(await owner.createResource('/feed-logs', body)).toMatchObject(body);
  });
});
