import express, { Router } from 'express';

/** Serves the exported browser build. Every screen under `/app` is the same document. */
export function createWebAppRouter(webDirectory: string): Router {
  const serveHashedFile = express.static(webDirectory, {
    immutable: true,
    maxAge: '1y',
    index: false,
    redirect: false,
  });
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .get('/app{/*screen}', (_request, response) => response.sendFile('index.html', { root: webDirectory }))
    .get(['/_expo/*file', '/assets/*file'], serveHashedFile, (_request, response) => response.sendStatus(404))
    .get('/:name.:extension', express.static(webDirectory, { index: false }));
}
