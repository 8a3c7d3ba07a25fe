import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@pawmanac/core/care/inviteCode';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { changeSpaces } from '../spaces/commit';
import { listActiveRoles } from '../spaces/roles';
import { countLivePets, listCurrentMembers, requireOwner } from './access';
import type { Invite } from './store';

function generateCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

function isExpired({ expiresAt }: Invite, now: number): boolean {
  return expiresAt.getTime() <= now;
}

function isRedeemable(invite: Invite, now: number): boolean {
  return invite.usedBy === null && !isExpired(invite, now);
}

export async function listOpenInvites(
  { database: { stores }, getTime }: ServerContext,
  petId: string,
  userId: string,
): Promise<Invite[]> {
  await requireOwner(stores, petId, userId);
  return (await stores.sharing.listInvites(petId)).filter((invite) => isRedeemable(invite, getTime()));
}

export function createInvite(
  { database, getTime }: ServerContext,
  petId: string,
  userId: string,
): Promise<Invite> {
  const now = getTime();
  return database.transaction(async (stores) => {
    // The lock orders this against a handover, which ends the former owner's invites.
    await stores.spaces.lockSpaces([petId]);
    await requireOwner(stores, petId, userId);
    const existing = await stores.sharing.listInvites(petId);
    if (existing.filter((invite) => isRedeemable(invite, now)).length >= LIMITS.membersPerPet)
      throw new AppError('limit_exceeded', `a pet is limited to ${LIMITS.membersPerPet} open invites`);
    await stores.sharing.deleteInvites(
      existing.filter((invite) => isExpired(invite, now)).map(({ code }) => code),
    );

    const expiresAt = new Date(now + LIMITS.inviteLifetimeMs);
    const invite = { code: generateCode(), petId, createdBy: userId, expiresAt, usedBy: null };
    while (!(await stores.sharing.insertInvite(invite))) invite.code = generateCode();
    return invite;
  });
}

export async function revokeInvite({ database }: ServerContext, code: string, userId: string): Promise<void> {
  const invite = await database.stores.sharing.findInvite(code);
  const roles = await listActiveRoles(database.stores, userId);
  // One reply for both cases, because this route has no limit on guesses.
  if (!invite || !roles.has(invite.petId)) throw new AppError('not_found', 'code: invite not found');
  await database.transaction(async (stores) => {
    await stores.spaces.lockSpaces([invite.petId]);
    await requireOwner(stores, invite.petId, userId);
    await stores.sharing.deleteInvites([code]);
  });
}

async function requireRedeemableInvite(stores: Stores, code: string, now: number): Promise<Invite> {
  const invite = await stores.sharing.findInvite(code);
  if (!invite) throw new AppError('not_found', 'code: invite not found');
  if (!isRedeemable(invite, now) || (await countLivePets(stores, [invite.petId])) === 0)
    throw new AppError('gone', 'code: invite is used or expired, or its pet was deleted');
  return invite;
}

/** Returns the pet's id. A current member does not use the invite up. */
export async function redeemInvite(context: ServerContext, code: string, userId: string): Promise<string> {
  const now = context.getTime();
  const { petId } = await requireRedeemableInvite(context.database.stores, code, now);
  await changeSpaces(context, [petId, userId], async (stores) => {
    // Read again under the pet's lock, so that of two concurrent requests one finds the invite used.
    await requireRedeemableInvite(stores, code, now);
    const members = await listCurrentMembers(stores, petId);
    if (members.some((member) => member.userId === userId)) return;
    if (members.length >= LIMITS.membersPerPet)
      throw new AppError('limit_exceeded', `a pet is limited to ${LIMITS.membersPerPet} members`);
    const roles = await listActiveRoles(stores, userId);
    if ((await countLivePets(stores, [...roles.keys()])) >= LIMITS.visiblePets)
      throw new AppError('limit_exceeded', `an account is limited to ${LIMITS.visiblePets} pets`);
    await stores.sharing.markInviteUsed(code, userId);
    await stores.spaces.putMember({
      space: petId,
      userId,
      role: 'carer',
      joinedAt: new Date(now),
      leftAt: null,
    });
  });
  return petId;
}
