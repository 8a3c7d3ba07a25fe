import { randomUUID } from 'node:crypto';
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

  describe('a reminder without a time zone', () => {
    const createReminder = (account, body) => account.createResource('/reminders', { ...fields, ...body });

    test('repeats in UTC if nothing tells the zone', () => {
      expect(reminder.timeZone).toBe('UTC');
    });

    test('repeats at the offset of fireAt', async () => {
      expect((await createReminder(owner, { fireAt: '2027-03-01T07:00+08:00' })).timeZone).toBe('Etc/GMT-8');
    });

    test("takes the zone of the user's medicine", async () => {
      const set = { name: 'Insulin', timeZone: 'America/New_York', startDate: '2027-01-01', times: [] };
      await owner.pushWrites([{ type: 'medicine', space: pet.id, row: randomUUID(), set }]);
      expect((await createReminder(owner, {})).timeZone).toBe('America/New_York');
    });

    test("prefers the user's zone to another carer's", async () => {
      const carer = await createAccount(server);
      await setCarer(server, pet.id, carer);
      await createReminder(owner, { timeZone: 'America/New_York' });
      await createReminder(carer, { timeZone: 'America/Los_Angeles' });
      expect((await createReminder(owner, {})).timeZone).toBe('America/New_York');
    });

    test('keeps its zone when it is edited', async () => {
      await createReminder(owner, { timeZone: 'America/New_York' });
      expect((await patchReminder(owner, { title: 'Comb' })).body.timeZone).toBe('UTC');
    });
  });

  test('an item reminds 7 days ahead by default', async () => {
    const body = { name: 'Kibble', category: 'Food', qty: 2, openedAt: null, expiresAt: '2030-01-01' };
    expect(await owner.createResource('/items', body)).toMatchObject({ ...body, remindDaysBefore: 7 });
  });

  describe("an item's reminder", () => {
    let item;

    const listItemReminders = async () =>
      (await owner.listItems('/reminders')).filter(({ itemId }) => itemId);

    beforeEach(async () => {
      item = await owner.createResource('/items', { name: 'Kibble', expiresAt: '2030-01-10' });
    });

    test('is listed with the other reminders', async () => {
      expect(await listItemReminders()).toMatchObject([
        {
          petId: null,
          itemId: item.id,
          title: 'Kibble',
          fireAt: '2030-01-03T09:00:00.000Z',
          repeat: 'none',
          done: false,
        },
      ]);
    });

    test('follows an edit of the item', async () => {
      await owner.request('PATCH', `/items/${item.id}`, { remindDaysBefore: 1 });
      const { body } = await owner.request('GET', `/reminders/${item.id}`);
      expect(body.fireAt).toBe('2030-01-09T09:00:00.000Z');
    });

    test.each([
      ['PATCH', { expiresAt: null }],
      ['PATCH', { qty: 0 }],
      ['DELETE', undefined],
    ])('is removed by %s %j on the item', async (method, body) => {
      await owner.request(method, `/items/${item.id}`, body);
      expect(await listItemReminders()).toEqual([]);
      expect((await owner.request('GET', `/reminders/${item.id}`)).status).toBe(404);
    });

    test.each(['PATCH', 'DELETE'])('refuses %s', async (method) => {
      expect((await owner.request(method, `/reminders/${item.id}`, { done: true })).status).toBe(403);
    });

    test.each([
      ['2030-01-03T09:00:00+08:00', true],
      ['2030-01-03T09:00:00-08:00', true],
      ['2030-01-02T09:00:00-08:00', false],
    ])('with a completion due at %s has done = %s', async (dueAt, done) => {
      const set = { taskType: 'item', taskId: item.id, dueAt, at: dueAt };
      await owner.pushWrites([{ type: 'completion', space: owner.user.id, row: randomUUID(), set }]);
      expect(await listItemReminders()).toMatchObject([{ done }]);
    });
  });

  test('a feed log keeps its fields', async () => {
    const body = { petId: pet.id, at: '2027-01-01T08:00:00.000Z', food: 'Kibble', grams: 30.5 };
    expect(await owner.createResource('/feed-logs', body)).toMatchObject(body);
  });
});
