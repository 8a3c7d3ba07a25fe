import { useEffect, useState } from 'react';
import { selectIsOffline } from '@/redux/selectors/sync';
import { createInvite, fetchInvites, revokeInvite, type Invite } from '@/services/api/sharing';
import { useRequireDisplayName } from '../account/useRequireDisplayName';
import { useSession, useStoreSelector } from '../useSession';
import { useSharingRequest } from './useSharingRequest';

interface Invites {
  invites: Invite[];
  isBusy: boolean;
  isOffline: boolean;
  addInvite: () => void;
  deleteInvite: (code: string) => void;
}

/** The pet's open invites, for its owner. */
export function useInvites(petId: string): Invites {
  const { api } = useSession();
  const { sendRequest, isBusy } = useSharingRequest();
  const requireDisplayName = useRequireDisplayName();
  const members = useStoreSelector((state) => state.account.members);
  const isOffline = useStoreSelector(selectIsOffline);
  const [invites, setInvites] = useState<Invite[]>([]);

  // A change of members can mean that an invite was used.
  useEffect(() => {
    if (isBusy) return;
    let isCurrent = true;
    fetchInvites(api, petId).then(
      (fetched) => isCurrent && setInvites(fetched),
      // Offline, or before a new pet has synced, the known list stands.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [api, petId, members, isOffline, isBusy]);

  async function appendInvite(): Promise<void> {
    const invite = await createInvite(api, petId);
    setInvites((current) => [...current, invite]);
  }

  return {
    invites,
    isBusy,
    isOffline,
    addInvite: () => requireDisplayName(() => void sendRequest(appendInvite)),
    deleteInvite: (code) => void sendRequest(() => revokeInvite(api, code)),
  };
}
