import type { ApiClient } from './client';

export interface Invite {
  code: string;
  expiresAt: string;
}

export async function fetchInvites(api: ApiClient, petId: string): Promise<Invite[]> {
  return (await api.get<{ items: Invite[] }>('/invites', { params: { petId } })).data.items;
}

export async function createInvite(api: ApiClient, petId: string): Promise<Invite> {
  return (await api.post<Invite>('/invites', { petId })).data;
}

export async function revokeInvite(api: ApiClient, code: string): Promise<void> {
  await api.delete(`/invites/${code}`);
}

export async function redeemInvite(api: ApiClient, code: string): Promise<void> {
  await api.post('/invites/redeem', { code });
}

export async function removeMember(api: ApiClient, petId: string, userId: string): Promise<void> {
  await api.delete(`/pets/${petId}/members/${userId}`);
}

export async function offerHandover(api: ApiClient, petId: string, userId: string): Promise<void> {
  await api.post(`/pets/${petId}/handover`, { userId });
}

export async function cancelHandover(api: ApiClient, petId: string): Promise<void> {
  await api.delete(`/pets/${petId}/handover`);
}

export async function acceptHandover(api: ApiClient, petId: string): Promise<void> {
  await api.post(`/pets/${petId}/handover/accept`);
}
