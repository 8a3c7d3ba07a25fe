import { AppError, ERROR_STATUS, type ErrorCode } from '@pawmanac/core/errors';
import { LIMITS, MEGABYTE } from '@pawmanac/core/limits';
import express, { Router, type ErrorRequestHandler } from 'express';
import type { ServerContext } from '../context';
import { addAccountRoutes } from './pages/accounts';
import { addImportRoutes, receiveCsvFile } from './pages/imports';
import { addMissedScanRoutes } from './pages/missedScans';
import { addModerationRoutes } from './pages/moderation';
import { addLogRoutes } from './pages/operatorLog';
import { addSignInRoutes } from './pages/signIn';
import { addTableRoutes } from './pages/tables';
import { renderPage } from './render';
import { createCsrfTokenIssuer, createOperatorGuard, SIGN_IN_PATH, verifyCsrfToken } from './session';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  forbidden: 'This form has expired. Go back, reload the page and try again.',
  not_found: 'There is nothing here. It may have been deleted.',
  too_large: `The file is larger than ${LIMITS.importBytes / MEGABYTE} MB. Split it and import each part.`,
};

const renderErrorPage: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (!(error instanceof AppError) || response.headersSent) return next(error);
  renderPage(response.status(ERROR_STATUS[error.code]), 'error', {
    title: 'That didn’t work',
    message: ERROR_MESSAGES[error.code] ?? error.message,
  });
};

export function createAdminRouter(context: ServerContext): Router {
  const router = Router();
  router.use('/admin', createCsrfTokenIssuer(context), express.urlencoded({ limit: MEGABYTE }));
  addSignInRoutes(router, context);

  // The guard precedes the file receiver, so that only an operator's upload is read.
  router.use('/admin', createOperatorGuard(context), receiveCsvFile, verifyCsrfToken);
  router.post('/admin/sign-out', async (_request, response) => {
    await context.database.stores.admin.deleteSession(response.locals.operator.tokenHash);
    response.redirect(303, SIGN_IN_PATH);
  });
  addModerationRoutes(router, context);
  addTableRoutes(router, context);
  addImportRoutes(router, context);
  addAccountRoutes(router, context);
  addMissedScanRoutes(router, context);
  addLogRoutes(router, context);

  router.use('/admin', (request) => {
    throw new AppError('not_found', `no back office route for ${request.method} ${request.path}`);
  });
  return router.use('/admin', renderErrorPage);
}
