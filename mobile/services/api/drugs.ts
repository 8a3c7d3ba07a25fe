import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import { LIMITS, SECOND_MS } from '@pawmanac/core/limits';
import { cleanText } from '@pawmanac/core/text/clean';
import { RequestError, type ApiClient } from './client';

const LOOKUP_TIMEOUT_MS = 10 * SECOND_MS;
/** URL parsers resolve these as path segments even when they are percent-encoded. */
const DOT_SEGMENTS = ['.', '..'];

/** Resolves to undefined if no drug matches `codeText`. */
export async function fetchDrug(api: ApiClient, codeText: string): Promise<CatalogItem<'drugs'> | undefined> {
  const code = cleanText(codeText).trim();
  if (!code || code.length > LIMITS.drugCodeLength || DOT_SEGMENTS.includes(code)) return undefined;
  try {
    return (
      await api.get<CatalogItem<'drugs'>>(`/drugs/${encodeURIComponent(code)}`, {
        timeout: LOOKUP_TIMEOUT_MS,
      })
    ).data;
  } catch (error) {
    if (error instanceof RequestError && error.code === 'not_found') return undefined;
    throw error;
  }
}
