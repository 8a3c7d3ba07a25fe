import type { DrugCode } from '@pawmanac/core/drugs/code';
import { findDrug, getMissKey, listLookupKeys } from '@pawmanac/core/drugs/match';
import { LIMITS } from '@pawmanac/core/limits';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { enforceHourlyLimit } from '../rateLimits/enforce';
import type { DrugMiss } from './store';

const LISTED_MISS_COUNT = 500;

export async function recordMiss(context: ServerContext, userId: string, code: DrugCode): Promise<void> {
  const missKey = getMissKey(code);
  if (!missKey) return;
  await enforceHourlyLimit(context, {
    name: 'unknown drug codes',
    subject: userId,
    maximum: LIMITS.drugMissesPerHour,
  });
  await context.database.stores.drugs.incrementMiss({
    code: missKey,
    description: [code.traceLabel?.name, code.traceLabel?.maker].filter(Boolean).join(', '),
    lastMissedAt: new Date(context.getTime()),
  });
}

/** The most frequent misses that the catalogue still has no drug for. */
export async function listOpenMisses({ drugs }: Stores): Promise<DrugMiss[]> {
  const misses = await drugs.listMisses(LISTED_MISS_COUNT);
  if (misses.length === 0) return [];
  const addedDrugs = await drugs.listDrugsByKeys(
    misses.flatMap(({ code }) => listLookupKeys({ productKey: code })),
  );
  return misses.filter(({ code }) => !findDrug(addedDrugs, { productKey: code }));
}
