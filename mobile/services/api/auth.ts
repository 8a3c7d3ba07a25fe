import type { Credentials, User } from '@pawmanac/core/accounts/user';
import { getLanguage } from '@/lib/i18n';
import type { ApiClient } from './client';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/code', { email, language: getLanguage() });
}

export async function verifySignInCode(api: ApiClient, email: string, code: string): Promise<Credentials> {
  return (await api.post<Credentials>('/auth/verify', { email, code })).data;
}

export async function updateDisplayName(api: ApiClient, displayName: string): Promise<User> {
  return (await api.patch<User>('/me', { displayName })).data;
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.post('/auth/sign-out');
}
