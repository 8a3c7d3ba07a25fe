import { randomBytes } from 'node:crypto';
import { AppError } from '@pawmanac/core/errors';
import { HOUR_MS } from '@pawmanac/core/limits';
import { parse as parseCookies } from 'cookie';
import type { Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { hashText } from '../hash';
import type { OperatorSession } from './stores/sessionStore';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on every back office route. */
    csrfToken: string;
    /** Set on every route mounted after `createOperatorGuard`. */
    operator: OperatorSession & { email: string };
  }
}

export const SIGN_IN_PATH = '/admin/sign-in';
const COOKIE_NAME = 'pawmanac_operator';
const SESSION_LIFETIME_MS = 12 * HOUR_MS;

function readToken(request: Request): string | undefined {
  return parseCookies(request.get('cookie') ?? '')[COOKIE_NAME];
}

function issueToken({ options }: ServerContext, request: Request, response: Response): string {
  const token = randomBytes(32).toString('base64url');
  const secure = request.secure || options.publicUrl?.startsWith('https:');
  // Lax rather than Strict, so that the link in a moderation mail opens signed in.
  response.cookie(COOKIE_NAME, token, { httpOnly: true, sameSite: 'lax', secure, path: '/admin' });
  return token;
}

export function findOperatorEmail({ options }: ServerContext, operatorHash: string): string | undefined {
  return options.operatorEmails?.find((email) => hashText(email) === operatorHash);
}

/** Every visitor gets a cookie, so that the sign-in forms have a CSRF token too. */
export function createCsrfTokenIssuer(context: ServerContext): RequestHandler {
  return (request, response, next) => {
    response.locals.csrfToken = hashText(
      `csrf:${readToken(request) || issueToken(context, request, response)}`,
    );
    response.set('Cache-Control', 'no-store');
    next();
  };
}

/** Mount it after the body has been parsed. */
export const verifyCsrfToken: RequestHandler = (request, response, next) => {
  const isSafeMethod = request.method === 'GET' || request.method === 'HEAD';
  // Comparing hashes keeps the comparison's duration unrelated to the token.
  if (!isSafeMethod && hashText(String(request.body?.csrfToken)) !== hashText(response.locals.csrfToken))
    throw new AppError('forbidden', 'csrfToken: missing, or not issued to this session');
  next();
};

/** An address that is removed from OPERATOR_EMAILS loses its sessions with it. */
export function createOperatorGuard(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = readToken(request);
    const session =
      token &&
      (await context.database.stores.admin.findActiveSession(hashText(token), new Date(context.getTime())));
    const email = session && findOperatorEmail(context, session.operatorHash);
    if (!email) return response.redirect(303, SIGN_IN_PATH);
    response.locals.operator = { ...session, email };
    next();
  };
}

/** Replaces the visitor's token, so that a token known before sign-in is of no use after it. */
export async function startSession(
  context: ServerContext,
  email: string,
  request: Request,
  response: Response,
): Promise<void> {
  const { admin } = context.database.stores;
  const now = new Date(context.getTime());
  const operatorHash = hashText(email);
  await admin.deleteExpiredSessions(now);
  await admin.insertLogEntry({ operatorHash, action: 'Signed in', createdAt: now });
  await admin.insertSession({
    tokenHash: hashText(issueToken(context, request, response)),
    operatorHash,
    expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
  });
}
