import { DAY_MS, HOUR_MS, LIMITS } from '@pawmanac/core/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('sharing on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, carer, guest, pet, code;

  const redeemCode = (account, text = code) => account.request('POST', '/invites/redeem', { code: text });
  const removeMember = (account, member) =>
    account.request('DELETE', `/pets/${pet.id}/members/${member.user.id}`);
  const offerPet = (recipient) =>
    owner.request('POST', `/pets/${pet.id}/handover`, { userId: recipient.user.id });
  const acceptPet = (account) => account.request('POST', `/pets/${pet.id}/handover/accept`);
  const getOwnerId = async () => (await owner.request('GET', `/pets/${pet.id}`)).body.ownerId;

  beforeEach(async () => {
    [owner, carer, guest] = await Promise.all([1, 2, 3].map(() => createAccount(server)));
    pet = await owner.createPet();
    await setCarer(server, pet.id, carer);
    ({ code } = await owner.createResource('/invites', { petId: pet.id }));
  });

  describe('invites', () => {
    test('a code has 8 characters and no look-alikes', () => {
      expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
    });

    test('redeeming ignores case and spaces', async () => {
      const reply = await redeemCode(guest, ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
      expect(reply.body).toEqual({ petId: pet.id });
      expect(await guest.listItems('/pets')).toMatchObject([{ id: pet.id }]);
    });

    test('an unknown code is 404', async () => {
      expect((await redeemCode(guest, 'NOSUCH\u0000')).status).toBe(404);
    });

    test.each([
      [7 * DAY_MS - HOUR_MS, 200],
      [7 * DAY_MS, 410],
    ])('after %i ms the reply is %i', async (elapsedMs, status) => {
      server.advanceClock(elapsedMs);
      expect((await redeemCode(guest)).status).toBe(status);
    });

    test('of two people who redeem one code at once, one joins', async () => {
      const other = await createAccount(server);
      const replies = await Promise.all([redeemCode(guest), redeemCode(other)]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
      expect(await owner.listItems(`/pets/${pet.id}/members`)).toHaveLength(3);
    });

    test('a current member does not use a code up', async () => {
      await redeemCode(owner);
      await redeemCode(carer);
      expect((await redeemCode(guest)).status).toBe(200);
      expect(await getOwnerId()).toBe(owner.user.id);
    });

    test('a revoked code is refused', async () => {
      await owner.request('DELETE', `/invites/${code}`);
      expect((await redeemCode(guest)).status).toBe(404);
    });

    test('revoking does not tell a non-member whether a code exists', async () => {
      const existing = await guest.request('DELETE', `/invites/${code}`);
      expect(existing.body).toEqual((await guest.request('DELETE', '/invites/NOSUCH')).body);
    });

    test('the code of a deleted pet is refused', async () => {
      await owner.request('DELETE', `/pets/${pet.id}`);
      expect((await redeemCode(guest)).status).toBe(410);
    });

    test('a private space cannot be shared', async () => {
      expect((await owner.request('POST', '/invites', { petId: owner.user.id })).status).toBe(404);
    });

    test('after ten wrong codes even a valid one is refused', async () => {
      for (let index = 0; index < LIMITS.wrongInviteCodesPerHour; index++) await redeemCode(guest, 'WRONG');
      expect((await redeemCode(guest)).status).toBe(429);
    });

    test('valid codes do not count toward the limit', async () => {
      for (let index = 0; index < LIMITS.wrongInviteCodesPerHour; index++) await redeemCode(carer);
      expect((await redeemCode(carer)).status).toBe(200);
    });

    test("joining wakes the new member's waiting pull", async () => {
      const waitingPull = guest.pullPage((await guest.pullPage()).cursor, '&wait=60');
      await redeemCode(guest);
      expect((await waitingPull).rows).toMatchObject([{ id: pet.id }]);
    });
  });

  describe('members', () => {
    test('the list has no e-mail addresses', async () => {
      const members = await carer.listItems(`/pets/${pet.id}/members`);
      expect(members.map(({ role }) => role)).toEqual(['owner', 'carer']);
      expect(JSON.stringify(members)).not.toContain('@');
    });

    test.each([
      ['a carer', () => carer, 403],
      ['a non-member', () => guest, 404],
    ])("%s is refused the owner's actions", async (_name, getAccount, status) => {
      const account = getAccount();
      const replies = [
        await account.request('POST', '/invites', { petId: pet.id }),
        await account.request('GET', `/invites?petId=${pet.id}`),
        await account.request('DELETE', `/invites/${code}`),
        await account.request('DELETE', `/pets/${pet.id}`),
        await account.request('POST', `/pets/${pet.id}/handover`, { userId: carer.user.id }),
        await removeMember(account, owner),
      ];
      expect(replies.map((reply) => reply.status)).toEqual(replies.map(() => status));
    });

    test('a removed carer is told on the next pull', async () => {
      const { cursor } = await carer.pullPage();
      await removeMember(owner, carer);
      expect((await carer.pullPage(cursor)).removed).toEqual([pet.id]);
    });

    test('entries stay when their author leaves', async () => {
      await carer.createRecord(pet.id);
      await removeMember(carer, carer);
      expect(await carer.listItems('/pets')).toEqual([]);
      expect(await owner.listItems('/records')).toMatchObject([{ authorId: carer.user.id }]);
    });

    test('the owner cannot leave', async () => {
      expect((await removeMember(owner, owner)).status).toBe(409);
    });
  });

  describe('handover', () => {
    beforeEach(async () => void (await offerPet(carer)));

    test('an offer reaches the recipient without changing the owner', async () => {
      const { rows } = await carer.pullPage();
      expect(rows.find(({ type }) => type === 'handover').data.toUserId).toBe(carer.user.id);
      expect(await getOwnerId()).toBe(owner.user.id);
    });

    test("accepting succeeds at the free tier's limit", async () => {
      await carer.createPet();
      await carer.createPet();
      await acceptPet(carer);
      expect(await getOwnerId()).toBe(carer.user.id);
    });

    test('accepting ends open invites', async () => {
      await acceptPet(carer);
      expect((await redeemCode(guest)).status).toBe(404);
    });

    test('another member cannot accept', async () => {
      await redeemCode(guest);
      expect((await acceptPet(guest)).status).toBe(404);
    });

    test('a non-member cannot be offered the pet', async () => {
      expect((await offerPet(guest)).status).toBe(404);
    });

    test('a withdrawn offer cannot be accepted', async () => {
      await owner.request('DELETE', `/pets/${pet.id}/handover`);
      expect((await acceptPet(carer)).status).toBe(404);
    });

    test('an offer does not survive removal and rejoining', async () => {
      await removeMember(owner, carer);
      await redeemCode(carer);
      expect((await acceptPet(carer)).status).toBe(404);
    });
  });
});
