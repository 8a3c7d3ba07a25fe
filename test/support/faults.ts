import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { ERROR_STATUS, type ErrorCode } from '@pawmanac/core/errors';
import type { Request, RequestHandler } from 'express';

export type Fault =
  | { kind: 'delay'; delayMs: number }
  /** The connection closes before the server handles the request. */
  | { kind: 'fail' }
  | { kind: 'refuse'; code: ErrorCode }
  /** The server handles the request, and the connection closes before the reply. */
  | { kind: 'dropReply' };

export type FaultSelector = (request: Request) => Fault | undefined;

export function createFaultInjector(selectFault: FaultSelector): RequestHandler {
  return async (request, response, next) => {
    const fault = selectFault(request);
    if (fault?.kind === 'fail') return request.socket.destroy();
    if (fault?.kind === 'refuse')
      return response
        .status(ERROR_STATUS[fault.code])
        .json({ error: { code: fault.code, message: 'injected refusal' } });
    if (fault?.kind === 'delay') await waitForTimeout(fault.delayMs);
    if (fault?.kind === 'dropReply') response.write = response.end = () => request.socket.destroy();
    return next();
  };
}
