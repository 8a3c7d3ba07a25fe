import type { User } from '@pawmanac/core/accounts/user';
import { AppError } from '@pawmanac/core/errors';
import { HOUR_MS, LIMITS } from '@pawmanac/core/limits';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { hashText } from '../hash';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on every route mounted after `createAuthenticator`. */
    user: User;
    tokenHash: string;
  }
}

/** `lastUsedAt` is refreshed at most this often, so that reads do not each cause a write. */
const TOKEN_REFRESH_INTERVAL_MS = HOUR_MS;

/** A device wipes its copy on `account_deleted`, and keeps its unsent writes on `unauthorized`. */
export async function createTokenError({ account }: Stores, tokenHash: string): Promise<AppError> {
  return (await account.isDeletedAccountToken(tokenHash))
    ? new AppError('account_deleted', "Authorization: the bearer token's account was deleted")
    : new AppError('unauthorized', 'Authorization: bearer token is unknown or expired');
}

export function createAuthenticator({ database, getTime }: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    if (!token) throw new AppError('unauthorized', 'Authorization: bearer token is missing');
    const tokenHash = hashText(token);
    const stored = await database.stores.auth.findToken(tokenHash);
    const idleMs = stored ? getTime() - stored.lastUsedAt.getTime() : Infinity;
    if (!stored || idleMs > LIMITS.tokenIdleLifetimeMs)
      throw await createTokenError(database.stores, tokenHash);
    if (idleMs > TOKEN_REFRESH_INTERVAL_MS)
      await database.stores.auth.updateTokenUse(tokenHash, new Date(getTime()));
    response.locals.user = stored.user;
    response.locals.tokenHash = tokenHash;
    response.set('Cache-Control', 'no-store');
    next();
  };
}
