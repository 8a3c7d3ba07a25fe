import { AppError } from '@pawmanac/core/errors';
import { LIMITS, MINUTE_MS, SECOND_MS } from '@pawmanac/core/limits';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { hashText } from '../hash';

/** The database counts requests in batches of this size, so that a read does not cost a write. */
const BATCH_REQUEST_COUNT = 50;

/** Limits each user's requests in a clock minute. Each process can let one batch more through. */
export function createRequestLimiter({ database, getTime, options }: ServerContext): RequestHandler {
  const { requestsPerMinute = LIMITS.requestsPerUserPerMinute } = options;
  const usageByUserId = new Map<string, { requestCount: number; isExhausted: boolean }>();
  let currentWindowEnd = 0;

  return async (_request, response, next) => {
    const now = getTime();
    const windowEnd = now - (now % MINUTE_MS) + MINUTE_MS;
    if (windowEnd !== currentWindowEnd) usageByUserId.clear();
    currentWindowEnd = windowEnd;

    const userId = response.locals.user.id;
    const usage = usageByUserId.get(userId) ?? { requestCount: 0, isExhausted: false };
    usageByUserId.set(userId, usage);
    if (usage.isExhausted) {
      response.set('Retry-After', String(Math.ceil((windowEnd - now) / SECOND_MS)));
      throw new AppError('rate_limited', `exceeded the limit of ${requestsPerMinute} requests per minute`);
    }

    usage.requestCount += 1;
    if (usage.requestCount % BATCH_REQUEST_COUNT === 0) {
      const keyHash = hashText(`request batches:${userId}`);
      const batchCount = await database.stores.rateLimits.incrementHits(
        keyHash,
        new Date(now),
        new Date(windowEnd),
      );
      usage.isExhausted ||= batchCount * BATCH_REQUEST_COUNT >= requestsPerMinute;
    }
    next();
  };
}
