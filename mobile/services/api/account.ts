import type { User } from '@pawmanac/core/accounts/user';
import { getLanguage } from '@/lib/i18n';
import type { ApiClient } from './client';

export async function revokeOtherTokens(api: ApiClient): Promise<void> {
  await api.post('/auth/sign-out-others');
}

export async function requestEmailChangeCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/me/email/code', { email, language: getLanguage() });
}

export async function confirmEmailChange(api: ApiClient, email: string, code: string): Promise<User> {
  return (await api.post<User>('/me/email', { email, code, language: getLanguage() })).data;
}

export async function requestDeletionCode(api: ApiClient): Promise<void> {
  await api.post('/me/deletion/code', { language: getLanguage() });
}

export async function confirmDeletion(api: ApiClient, code: string): Promise<void> {
  // The reply comes once every file is deleted, which can exceed the default timeout.
  await api.post('/me/deletion', { code }, { timeout: 0 });
}
