import { AppError, ERROR_STATUS } from '@pawmanac/core/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientError } from '../db/transientErrors';
import { describeFailure } from '../describeFailure';

/** Express and its body parsers report a client's fault as an error with a 4xx `status`. */
function toClientError(error: unknown): AppError | undefined {
  if (error instanceof AppError) return error;
  if (!(error instanceof Error) || !('status' in error) || Number(error.status) >= 500) return undefined;
  if ('limit' in error)
    return new AppError('too_large', `body: exceeds the limit of ${String(error.limit)} bytes`);
  return new AppError('invalid', `${error instanceof URIError ? 'path' : 'body'}: ${error.message}`);
}

function toServerError(error: unknown): AppError {
  return isTransientError(error)
    ? new AppError('unavailable', 'the database or media store is temporarily unavailable')
    : new AppError('internal', 'internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const clientError = toClientError(error);
    if (!clientError && !response.destroyed)
      logger.error({ method: request.method, failure: describeFailure(error) }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const body = (clientError ?? toServerError(error)).toBody();
    response.status(ERROR_STATUS[body.code]).json({ error: body });
  };
}
