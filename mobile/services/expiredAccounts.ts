import type { User } from '@pawmanac/core/accounts/user';
import { secretStore } from './secrets/secretStore';

/** An account whose token ended, and whose database is still on this device. */
export type ExpiredAccount = Pick<User, 'id' | 'email'>;

const EXPIRED_ACCOUNTS_KEY = 'pawmanac.expiredAccounts';

async function listOtherAccounts(userId: string): Promise<ExpiredAccount[]> {
  const json = await secretStore.readSecret(EXPIRED_ACCOUNTS_KEY);
  return (JSON.parse(json ?? '[]') as ExpiredAccount[]).filter(({ id }) => id !== userId);
}

export async function addExpiredAccount({ id, email }: ExpiredAccount): Promise<void> {
  const accounts = [...(await listOtherAccounts(id)), { id, email }];
  await secretStore.writeSecret(EXPIRED_ACCOUNTS_KEY, JSON.stringify(accounts));
}

export async function removeExpiredAccount(userId: string): Promise<void> {
  const accounts = await listOtherAccounts(userId);
  if (accounts.length === 0) await secretStore.deleteSecret(EXPIRED_ACCOUNTS_KEY);
  else await secretStore.writeSecret(EXPIRED_ACCOUNTS_KEY, JSON.stringify(accounts));
}

/** The account that had the address of `user` under another id: one newer than the server's backup. */
export async function findPreviousAccount(user: ExpiredAccount): Promise<ExpiredAccount | undefined> {
  return (await listOtherAccounts(user.id)).find(({ email }) => email === user.email);
}
