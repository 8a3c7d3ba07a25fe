import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import { parseDrugCode, type DrugCode } from '@pawmanac/core/drugs/code';
import { findDrug } from '@pawmanac/core/drugs/match';
import { useState } from 'react';
import { describeError } from '@/lib/errors';
import { RequestError } from '@/services/api/client';
import { fetchDrug } from '@/services/api/drugs';
import { useCatalog } from '../useCatalog';
import { useSession } from '../useSession';

export interface DrugLookup {
  text: string;
  code: DrugCode;
  status: 'loading' | 'answered' | 'offline' | 'failed';
  /** While offline, the match in the device's copy of the catalogue. */
  drug?: CatalogItem<'drugs'>;
  errorMessage?: string;
}

interface DrugLookupState {
  lookup: DrugLookup | undefined;
  lookUpCode: (text: string) => Promise<void>;
  clearLookup: () => void;
}

export function useDrugLookup(): DrugLookupState {
  const { api } = useSession();
  const savedDrugs = useCatalog('drugs') ?? [];
  const [lookup, setLookup] = useState<DrugLookup>();

  async function resolveLookup(pending: DrugLookup): Promise<DrugLookup> {
    try {
      return { ...pending, status: 'answered', drug: await fetchDrug(api, pending.text) };
    } catch (error) {
      if (error instanceof RequestError && error.code === 'offline') return { ...pending, status: 'offline' };
      return { ...pending, status: 'failed', errorMessage: describeError(error) };
    }
  }

  async function lookUpCode(text: string): Promise<void> {
    const pending: DrugLookup = { text, code: parseDrugCode(text), status: 'loading' };
    setLookup(pending);
    const resolved = await resolveLookup(pending);
    // A late reply must not replace the result of a newer look-up.
    setLookup((current) => (current === pending ? resolved : current));
  }

  return {
    lookup: lookup?.status === 'offline' ? { ...lookup, drug: findDrug(savedDrugs, lookup.code) } : lookup,
    lookUpCode,
    clearLookup: () => setLookup(undefined),
  };
}
