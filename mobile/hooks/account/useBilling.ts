import { SECOND_MS } from '@pawmanac/core/limits';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchaseChecked } from '@/redux/accountSlice';
import { selectIsPremium } from '@/redux/selectors/account';
import type { Billing, BillingFactory, PurchaseOutcome } from '@/services/billing';
import { useAppNavigation } from '../useAppNavigation';
import { useOverlays } from '../useOverlays';
import { useSession, useStoreSelector } from '../useSession';

type PurchaseAction = 'buy' | 'restore';

interface Purchase {
  isAvailable: boolean;
  activeAction: PurchaseAction | undefined;
  problem: Exclude<PurchaseOutcome, 'premium'> | undefined;
  startAction: (action: PurchaseAction) => Promise<void>;
}

const TIER_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

export const BillingContext = createContext<Billing | undefined>(undefined);

export function useIsPremium(): boolean {
  return useStoreSelector(selectIsPremium);
}

/** Creates the account's `Billing` and reads its status once. */
export function useBillingConnection(createBilling: BillingFactory | undefined): Billing | undefined {
  const { credentials, store } = useSession();
  const billing = useMemo(() => createBilling?.(credentials), [createBilling, credentials]);
  useEffect(() => {
    // If the app store cannot be reached, the tier that the server reported stands.
    billing?.getStatus().then(
      ({ isPremium }) => store.dispatch(purchaseChecked(isPremium)),
      () => undefined,
    );
  }, [billing, store]);
  return billing;
}

export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const billing = useContext(BillingContext);
  const session = useSession();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const [state, setState] = useState<Partial<Pick<Purchase, 'activeAction' | 'problem'>>>({});

  async function startAction(action: PurchaseAction): Promise<void> {
    if (!billing || state.activeAction) return;
    setState({ activeAction: action });
    const outcome = await billing[action]().catch((): PurchaseOutcome => 'failed');
    if (outcome !== 'premium') return setState({ problem: outcome });
    session.store.dispatch(purchaseChecked(true));
    void session.syncNow(TIER_SYNC_TIMEOUT_MS);
    showToast({ message: t('paywall.outcomes.premium') });
    navigation.goBack();
  }

  return {
    isAvailable: Boolean(billing),
    activeAction: state.activeAction,
    problem: state.problem,
    startAction,
  };
}
