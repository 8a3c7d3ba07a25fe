import type { Credentials } from '@pawmanac/core/accounts/user';
import { secretStore } from './secrets/secretStore';

const CREDENTIALS_KEY = 'pawmanac.credentials';

export async function loadCredentials(): Promise<Credentials | undefined> {
  const json = await secretStore.readSecret(CREDENTIALS_KEY);
  return json ? (JSON.parse(json) as Credentials) : undefined;
}

export function saveCredentials(credentials: Credentials): Promise<void> {
  return secretStore.writeSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function clearCredentials(): Promise<void> {
  return secretStore.deleteSecret(CREDENTIALS_KEY);
}
