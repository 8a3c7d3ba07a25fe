import { AppError } from '@pawmanac/core/errors';
import { HOUR_MS } from '@pawmanac/core/limits';
import type { ServerContext } from '../context';
import { hashText } from '../hash';

interface HourlyLimit {
  /** What is counted, as a plural noun phrase for the error message. */
  name: string;
  subject: string;
  maximum: number;
}

function getKeyHash(name: string, subject: string): string {
  return hashText(`${name}:${subject}`);
}

/** Counts one hit for `subject` and throws `rate_limited` past `maximum`. */
export async function enforceHourlyLimit(
  { database, getTime }: ServerContext,
  { name, subject, maximum }: HourlyLimit,
): Promise<void> {
  const now = getTime();
  const hitCount = await database.stores.rateLimits.incrementHits(
    getKeyHash(name, subject),
    new Date(now),
    new Date(now + HOUR_MS),
  );
  if (hitCount > maximum)
    throw new AppError('rate_limited', `exceeded the limit of ${maximum} ${name} per hour`);
}

/** Limits the failures of `attempt`. It is counted before it runs, so that parallel attempts cannot pass the limit. */
export async function limitHourlyFailures<Result>(
  context: ServerContext,
  limit: HourlyLimit,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await enforceHourlyLimit(context, limit);
  const result = await attempt();
  await context.database.stores.rateLimits.decrementHits(getKeyHash(limit.name, limit.subject));
  return result;
}
