import { createApp } from '@pawmanac/server/app';
import { createAuthenticator } from '@pawmanac/server/auth/authenticate';
import { updateUser } from '@pawmanac/server/auth/users';
import type { ServerContext } from '@pawmanac/server/context';
import { createErrorHandler } from '@pawmanac/server/http/errorHandler';
import cors from 'cors';
import express, { type Express } from 'express';

/** The real app, plus CORS for Metro's origin and the route that local Billing reports to. */
export function createDevApp(context: ServerContext): Express {
  return express()
    .use(cors({ exposedHeaders: ['ETag', 'Content-Disposition'], maxAge: 600 }))
    .post('/dev/premium', createAuthenticator(context), async (_request, response) => {
      response.json(await updateUser(context, response.locals.user.id, { isPremium: true }));
    })
    .use(createApp(context))
    .use(createErrorHandler(context.logger));
}
