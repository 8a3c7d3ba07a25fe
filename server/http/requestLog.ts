import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, which can hold a cursor, a media key or a scanned code. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.once('close', () => {
      const route = request.route as { path: string | string[] } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.writableFinished ? response.statusCode : null,
          durationMs: Math.round(performance.now() - startedAt),
          userId: response.locals.user?.id,
        },
        'request',
      );
    });
    next();
  };
}
