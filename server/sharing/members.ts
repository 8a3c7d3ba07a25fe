import { AppError } from '@pawmanac/core/errors';
import type { ServerContext } from '../context';
import { changeSpaces } from '../spaces/commit';
import { requireMember, requireOwner, updateMember } from './access';
import { isOfferedTo, saveOffer, type PetRequest } from './handover';

/** The owner removes a carer, or a carer leaves. Their entries stay. */
export function removeMember(context: ServerContext, request: PetRequest, memberId: string): Promise<void> {
  const { petId, userId } = request;
  const now = context.getTime();
  return changeSpaces(context, [petId], async (stores) => {
    if (memberId !== userId) await requireOwner(stores, petId, userId);
    const member = await requireMember(stores, petId, memberId);
    if (member.role === 'owner')
      throw new AppError('conflict', 'userId: the owner must hand the pet over before leaving');
    await updateMember(stores, member, { leftAt: new Date(now) });
    if (await isOfferedTo(stores, petId, memberId)) await saveOffer(stores, request, null, now);
  });
}
