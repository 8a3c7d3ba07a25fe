import { DEVICE_CURRENCY } from '@/lib/money';
import { useSettings } from './useSettings';

/** The ISO 4217 code that new amounts are entered in. */
export function useCurrency(): string {
  return useSettings().currency ?? DEVICE_CURRENCY;
}
