import type { AuthStore } from '@pawmanac/server/auth/store';
import type { RateLimitStore } from '@pawmanac/server/rateLimits/store';
import type { Tables } from './tables';

export function createAuthStore(tables: Tables): AuthStore {
  return {
    putCode: async (code) => void tables.getTable('codes').set(code.subjectHash, code),
    async incrementGuesses(subjectHash) {
      const code = tables.getTable('codes').get(subjectHash);
      return code && tables.updateRow('codes', subjectHash, { guessCount: code.guessCount + 1 });
    },
    deleteCode: async (subjectHash, codeHash) =>
      tables.getTable('codes').get(subjectHash)?.codeHash === codeHash &&
      tables.getTable('codes').delete(subjectHash),
    findUser: async (id) => tables.getTable('users').get(id),
    findUserByEmail: async (email) => tables.listRows('users').find((user) => user.email === email),
    async insertUser({ id, email, createdAt }) {
      const user = { id, email, displayName: '', isPremium: false, createdAt: createdAt.toISOString() };
      tables.insertRow('users', id, user);
      return user;
    },
    updateUser: async (id, changes) => tables.updateRow('users', id, changes),
    insertToken: async (token) => void tables.insertRow('tokens', token.tokenHash, token),
    async findToken(tokenHash) {
      const token = tables.getTable('tokens').get(tokenHash);
      return token && { user: tables.getTable('users').get(token.userId), lastUsedAt: token.lastUsedAt };
    },
    updateTokenUse: async (tokenHash, lastUsedAt) =>
      void tables.updateRow('tokens', tokenHash, { lastUsedAt }),
    deleteToken: async (tokenHash) => void tables.getTable('tokens').delete(tokenHash),
  };
}

export function createRateLimitStore(tables: Tables): RateLimitStore {
  return {
    async incrementHits(keyHash, now, expiresAt) {
      const current = tables.getTable('rateLimits').get(keyHash);
      const next =
        current && current.expiresAt > now
          ? { ...current, hitCount: current.hitCount + 1 }
          : { hitCount: 1, expiresAt };
      tables.getTable('rateLimits').set(keyHash, next);
      return next.hitCount;
    },
    async decrementHits(keyHash) {
      const current = tables.getTable('rateLimits').get(keyHash);
      if (current) tables.updateRow('rateLimits', keyHash, { hitCount: Math.max(0, current.hitCount - 1) });
    },
  };
}
