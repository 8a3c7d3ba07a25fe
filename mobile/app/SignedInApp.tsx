import { SECOND_MS } from '@pawmanac/core/limits';
import { useEffect, type ReactNode } from 'react';
import { BillingContext, useBillingConnection } from '@/hooks/account/useBilling';
import { FeaturesContext } from '@/hooks/useFeatures';
import { useLanguage } from '@/hooks/useLanguage';
import { useStoreSelector } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { preloadLazyComponents } from '@/lib/lazyComponent';
import { selectIsPremium } from '@/redux/selectors/account';
import type { BillingFactory } from '@/services/billing';
import { FEATURES } from './features';
import { Navigation } from './Navigation';
import { ThemeProvider } from './ThemeProvider';

/** Leaves the first moments after start to Home and the recent history. */
const PRELOAD_DELAY_MS = SECOND_MS;

export function SignedInApp({ createBilling }: { createBilling: BillingFactory | undefined }): ReactNode {
  const billing = useBillingConnection(createBilling);
  const isPremium = useStoreSelector(selectIsPremium);
  const { theme, language } = useSettings();
  const isLanguageReady = useLanguage(language);

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => void preloadLazyComponents(controller.signal), PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, []);

  if (!isLanguageReady) return null;
  return (
    <ThemeProvider scheme={theme} isPremium={isPremium}>
      <BillingContext value={billing}>
        <FeaturesContext value={FEATURES}>
          <Navigation />
        </FeaturesContext>
      </BillingContext>
    </ThemeProvider>
  );
}
