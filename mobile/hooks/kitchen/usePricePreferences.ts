import type { PricePreferences } from '@/lib/kitchen/priceField';
import { useCurrency } from '../useCurrency';
import { useSettings } from '../useSettings';
import { useUnits } from '../useUnits';

/** The price unit follows the weight unit until the user chooses one. */
export function usePricePreferences(): PricePreferences {
  const { weightUnit } = useUnits();
  return { currency: useCurrency(), priceUnit: useSettings().priceUnit ?? weightUnit };
}
