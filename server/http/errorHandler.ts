import { AppError, ERROR_STATUS } from '@pawmanac/core/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

/** Express and its body parsers report a client's fault as an error with a 4xx `status`. */
function toClientError(error: unknown): AppError | undefined {
  if (error instanceof AppError) return error;
  if (!(error instanceof Error) || !('status' in error) || Number(error.status) >= 500) return undefined;
  if ('limit' in error)
    return new AppError('too_large', `body: exceeds the limit of ${String(error.limit)} bytes`);
  return new AppError('invalid', `${error instanceof URIError ? 'path' : 'body'}: ${error.message}`);
}

/** Leaves out the message, because a failed query's message quotes its parameters. */
function describeFailure(error: unknown): object {
  if (!(error instanceof Error)) return {};
  const { code } = (error.cause ?? error) as { code?: unknown };
  return { name: error.name, code, stack: error.stack?.replace(error.message, '') };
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
    const body = (clientError ?? new AppError('internal', 'internal server error')).toBody();
    response.status(ERROR_STATUS[body.code]).json({ error: body });
  };
}
