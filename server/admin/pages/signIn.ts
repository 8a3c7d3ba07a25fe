import { codeRequestSchema, verifyRequestSchema } from '@pawmanac/core/accounts/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError, ERROR_STATUS, type ErrorCode } from '@pawmanac/core/errors';
import type { Response, Router } from 'express';
import { consumeCode, sendCode } from '../../auth/codes';
import type { ServerContext } from '../../context';
import { hashText } from '../../hash';
import { renderPage } from '../render';
import { findOperatorEmail, SIGN_IN_PATH, startSession, verifyCsrfToken } from '../session';

const PURPOSE = 'operator-sign-in';
const TITLE = 'Sign in';

const DELIVERY_PROBLEMS: Partial<Record<ErrorCode, string>> = {
  rate_limited: 'Too many codes were requested. Try again in an hour.',
  unavailable: 'The code couldn’t be mailed. Try again shortly.',
};

/** Shows the form again with its address. Rethrows an error that is not an expected refusal. */
function renderRefusal(response: Response, view: string, error: unknown, inputProblem: string): void {
  if (!(error instanceof AppError)) throw error;
  renderPage(response.status(ERROR_STATUS[error.code]), view, {
    title: TITLE,
    email: response.req.body.email ?? '',
    problem: DELIVERY_PROBLEMS[error.code] ?? inputProblem,
  });
}

export function addSignInRoutes(router: Router, context: ServerContext): void {
  router
    .get(SIGN_IN_PATH, (_request, response) => renderPage(response, 'signIn', { title: TITLE, email: '' }))
    .post(SIGN_IN_PATH, verifyCsrfToken, async (request, response) => {
      try {
        const { email } = parseInput(codeRequestSchema, request.body);
        if (findOperatorEmail(context, hashText(email)))
          await sendCode(context, { purpose: PURPOSE, email }, request.ip ?? '');
        renderPage(response, 'verify', { title: TITLE, email });
      } catch (error) {
        renderRefusal(response, 'signIn', error, 'Enter an e-mail address, like you@example.com.');
      }
    })
    .post('/admin/verify', verifyCsrfToken, async (request, response) => {
      try {
        const { email, code } = parseInput(verifyRequestSchema, request.body);
        await consumeCode(context, { purpose: PURPOSE, email }, code);
        await startSession(context, email, request, response);
        response.redirect(303, '/admin');
      } catch (error) {
        renderRefusal(response, 'verify', error, 'That code is wrong or has expired.');
      }
    });
}
