import type { SecretStore } from './contract';

export const secretStore: SecretStore = {
  readSecret: async (key) => localStorage.getItem(key),
  writeSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};
