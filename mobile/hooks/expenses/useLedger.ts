import { restrictToPet, type LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectExpensePetNames, selectLedger } from '@/redux/selectors/expenses';
import { useCurrency } from '../useCurrency';
import { useStoreSelector } from '../useSession';

/** Every visible expense, newest first. With `petId`, each is reduced to that pet's portion. */
export function useLedger(petId?: string): readonly LedgerEntry[] {
  const currency = useCurrency();
  const entries = useStoreSelector((state) => selectLedger(state, currency));
  return useMemo(() => (petId ? restrictToPet(entries, petId) : entries), [entries, petId]);
}

/** Also resolves pets that are deleted or no longer shared. */
export function usePetNameLookup(): (petId: string) => string {
  const { t } = useTranslation();
  const nameByPetId = useStoreSelector(selectExpensePetNames);
  return useCallback((petId) => nameByPetId.get(petId) ?? t('expenses.formerPet'), [nameByPetId, t]);
}
