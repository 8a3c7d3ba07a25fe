import {
  codeRequestSchema,
  confirmationSchema,
  deletionCodeRequestSchema,
  emailChangeSchema,
} from '@pawmanac/core/accounts/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import { Router } from 'express';
import { CHANGE_EMAIL_PURPOSE, DELETE_ACCOUNT_PURPOSE } from '../auth/codeMail';
import { consumeCode, sendCode } from '../auth/codes';
import type { ServerContext } from '../context';
import { changeSpaces } from '../spaces/commit';
import { changeEmail } from './changeEmail';
import { deleteAccount } from './deleteAccount';

export function createAccountRouter(context: ServerContext): Router {
  return Router()
    .post('/auth/sign-out-others', async (_request, response) => {
      const { user, tokenHash } = response.locals;
      // The new commit ends the other devices' waiting pulls, which then fail with 401.
      await changeSpaces(context, [user.id], ({ account }) => account.deleteOtherTokens(user.id, tokenHash));
      response.status(204).end();
    })
    .post('/me/email/code', async (request, response) => {
      const { email, language } = parseInput(codeRequestSchema, request.body);
      await sendCode(context, { purpose: CHANGE_EMAIL_PURPOSE, email }, request.ip ?? '', language);
      response.status(204).end();
    })
    .post('/me/email', async (request, response) => {
      const { email, code, language = 'en' } = parseInput(emailChangeSchema, request.body);
      await consumeCode(context, { purpose: CHANGE_EMAIL_PURPOSE, email }, code);
      response.json(await changeEmail(context, response.locals.user, email, language));
    })
    .post('/me/deletion/code', async (request, response) => {
      const { language } = parseInput(deletionCodeRequestSchema, request.body ?? {});
      const { email } = response.locals.user;
      await sendCode(context, { purpose: DELETE_ACCOUNT_PURPOSE, email }, request.ip ?? '', language);
      response.status(204).end();
    })
    .post('/me/deletion', async (request, response) => {
      const { code } = parseInput(confirmationSchema, request.body);
      const { id, email } = response.locals.user;
      await consumeCode(context, { purpose: DELETE_ACCOUNT_PURPOSE, email }, code);
      await deleteAccount(context, id);
      response.status(204).end();
    });
}
