import type { PricePreferences } from '@/lib/kitchen/priceField';
import { useCurrency } from '../expenses/useCurrency';
import { useUnits } from '../health/useUnits';
import { useSettings } from '../useSettings';

/** The price unit follows the weight unit until the user chooses one. */
export function usePricePreferences(): PricePreferences {
  const { weightUnit } = useUnits();
  return { currency: useCurrency(), priceUnit: useSettings().priceUnit ?? weightUnit };
}
