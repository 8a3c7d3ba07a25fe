import { randomUUID } from 'node:crypto';
import { AppError } from '@pawmanac/core/errors';
import { CREATION_STAMP, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { ServerContext } from '../context';
import { getOnlyRow } from '../db/connection';
import type { Stores } from '../db/stores';
import { changeSpaces, commitSpaces } from '../spaces/commit';
import { listCurrentMembers, requireMember, requireOwner, updateMember } from './access';

export interface PetRequest {
  petId: string;
  /** The signed-in user. */
  userId: string;
}

async function findOfferRow(stores: Stores, petId: string): Promise<SyncRow | undefined> {
  const [row] = await stores.rows.listLiveRows({ spaceIds: [petId], type: 'handover', limit: 1 });
  return row;
}

export async function isOfferedTo(stores: Stores, petId: string, userId: string): Promise<boolean> {
  return (await findOfferRow(stores, petId))?.data.toUserId === userId;
}

/** Stores the offer as a synced row, so that it reaches the members' devices. Requires the pet's lock. */
export async function saveOffer(
  stores: Stores,
  { petId, userId }: PetRequest,
  toUserId: string | null,
  now: number,
): Promise<void> {
  const version = getOnlyRow(await stores.spaces.listSpaces([petId])).version + 1;
  const id = (await findOfferRow(stores, petId))?.id ?? randomUUID();
  const data = { authorId: userId, toUserId };
  const row = { space: petId, id, type: 'handover', version, data, stamps: { [CREATION_STAMP]: now } };
  await commitSpaces(stores, [{ id: petId, version }], { rows: [row], now: new Date(now) });
}

/** Replaces any open offer. */
export function offerHandover(context: ServerContext, request: PetRequest, toUserId: string): Promise<void> {
  const { petId, userId } = request;
  return changeSpaces(context, [petId], async (stores) => {
    await requireOwner(stores, petId, userId);
    if (toUserId === userId) throw new AppError('invalid', 'userId: must not be the current owner');
    await requireMember(stores, petId, toUserId);
    await saveOffer(stores, request, toUserId, context.getTime());
  });
}

/** The owner withdraws the offer, or its recipient declines it. */
export function cancelHandover(context: ServerContext, request: PetRequest): Promise<void> {
  const { petId, userId } = request;
  return changeSpaces(context, [petId], async (stores) => {
    if (!(await isOfferedTo(stores, petId, userId))) await requireOwner(stores, petId, userId);
    await saveOffer(stores, request, null, context.getTime());
  });
}

/** The former owner stays as a carer. The free tier's pet limit does not apply. */
export function acceptHandover(context: ServerContext, request: PetRequest): Promise<void> {
  const { petId, userId } = request;
  return changeSpaces(context, [petId], async (stores) => {
    const recipient = await requireMember(stores, petId, userId);
    if (!(await isOfferedTo(stores, petId, userId)))
      throw new AppError('not_found', `petId: pet ${petId} has no handover offer for user ${userId}`);
    const members = await listCurrentMembers(stores, petId);
    await updateMember(stores, getOnlyRow(members.filter(({ role }) => role === 'owner')), { role: 'carer' });
    await updateMember(stores, recipient, { role: 'owner' });
    await stores.sharing.deleteInvites((await stores.sharing.listInvites(petId)).map(({ code }) => code));
    await saveOffer(stores, request, null, context.getTime());
  });
}
