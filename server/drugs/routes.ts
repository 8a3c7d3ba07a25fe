import { parseDrugCode } from '@pawmanac/core/drugs/code';
import { findDrug, listLookupKeys } from '@pawmanac/core/drugs/match';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { recordMiss } from './misses';

export function createDrugRouter(context: ServerContext): Router {
  const { drugs } = context.database.stores;
  return Router().get('/drugs/:code', async (request, response) => {
    const text = request.params.code;
    if (text.length > LIMITS.drugCodeLength)
      throw new AppError('invalid', `code: exceeds the limit of ${LIMITS.drugCodeLength} characters`);
    const code = parseDrugCode(text);
    if (!code.productKey) throw new AppError('invalid', 'code: must not be blank');
    const drug = findDrug(await drugs.listDrugsByKeys(listLookupKeys(code)), code);
    if (!drug) {
      await recordMiss(context, response.locals.user.id, code);
      throw new AppError('not_found', 'code: no drug matches');
    }
    response.json({ ...drug, code: text });
  });
}
