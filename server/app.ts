import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import compression from 'compression';
import express, { type Express } from 'express';
import { createAccountRouter } from './account/routes';
import { createAdminRouter } from './admin/routes';
import { createArchiveRouter } from './archive/routes';
import { createAuthenticator } from './auth/authenticate';
import { createProfileRouter, createSignInRouter } from './auth/routes';
import { createCatalogRouter } from './catalogs/routes';
import { createCommunityRouter } from './community/routes';
import type { ServerContext } from './context';
import { createDrugRouter } from './drugs/routes';
import { createErrorHandler } from './http/errorHandler';
import { createHealthRouter } from './http/health';
import { createRequestLimiter } from './http/requestLimit';
import { createRequestLogger } from './http/requestLog';
import { createSecurityHeaders } from './http/securityHeaders';
import { createWebAppRouter } from './http/webApp';
import { createMediaRouter } from './media/routes';
import { createRestRouter } from './rest/routes';
import { createSharingRouter } from './sharing/routes';
import { createSyncRouter } from './sync/routes';

export function createApp(context: ServerContext): Express {
  const { webDirectory, trustProxy = false } = context.options;
  const app = express().set('trust proxy', trustProxy).set('etag', false).disable('x-powered-by');
  app.use(createRequestLogger(context.logger), createSecurityHeaders(), compression());

  const signedInMiddleware = [
    createAuthenticator(context),
    createRequestLimiter(context),
    express.json({ limit: LIMITS.pushBytes }),
  ];
  // Most requests sync, and each router that a request passes costs it a turn of the event loop.
  app.use('/sync', signedInMiddleware).use(createSyncRouter(context));

  app.use(createHealthRouter(context));
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use(createAdminRouter(context));
  app.use(createSignInRouter(context));

  app.use(signedInMiddleware);
  app.use(createProfileRouter(context));
  app.use(createMediaRouter(context));
  app.use(createSharingRouter(context));
  app.use(createDrugRouter(context));
  app.use(createCommunityRouter(context));
  app.use(createAccountRouter(context));
  app.use(createArchiveRouter(context));
  app.use(createCatalogRouter(context));
  app.use(createRestRouter(context));

  app.use((request) => {
    throw new AppError('not_found', `no route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
