import { codeRequestSchema, profileSchema, verifyRequestSchema } from '@pawmanac/core/accounts/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import express, { Router } from 'express';
import type { ServerContext } from '../context';
import { consumeCode, sendCode } from './codes';
import { issueCredentials, updateUser } from './users';

const SIGN_IN_PURPOSE = 'sign-in';

export function createSignInRouter(context: ServerContext): Router {
  const parseJson = express.json({ limit: '4kb' });
  return Router()
    .post('/auth/code', parseJson, async (request, response) => {
      const { email, language } = parseInput(codeRequestSchema, request.body);
      await sendCode(context, { purpose: SIGN_IN_PURPOSE, email }, request.ip ?? '', language);
      response.status(204).end();
    })
    .post('/auth/verify', parseJson, async (request, response) => {
      const { email, code } = parseInput(verifyRequestSchema, request.body);
      await consumeCode(context, { purpose: SIGN_IN_PURPOSE, email }, code);
      response.json(await issueCredentials(context, email));
    });
}

export function createProfileRouter(context: ServerContext): Router {
  return Router()
    .get('/me', (_request, response) => {
      response.json(response.locals.user);
    })
    .patch('/me', async (request, response) => {
      response.json(
        await updateUser(context, response.locals.user.id, parseInput(profileSchema, request.body)),
      );
    })
    .post('/auth/sign-out', async (_request, response) => {
      await context.database.stores.auth.deleteToken(response.locals.tokenHash);
      // Ends the token's waiting pulls, which then fail with 401.
      context.changes.publish([response.locals.user.id]);
      response.status(204).end();
    });
}
