import type { Credentials } from '@pawmanac/core/accounts/user';
import { createApiClient } from '@/services/api/client';
import type { Billing, PurchaseOutcome } from '@/services/billing';
import { secretStore } from '@/services/secrets/secretStore';

/** A stand-in for the app stores. An address containing `+cancel` or `+fail` gets that outcome from `buy`. */
export function createLocalBilling(apiUrl: string, { token, user }: Credentials): Billing {
  const purchaseKey = `pawmanac.dev.purchase.${user.id}`;
  const hasPurchase = async (): Promise<boolean> => (await secretStore.readSecret(purchaseKey)) !== null;

  async function activatePremium(): Promise<PurchaseOutcome> {
    await createApiClient({ apiUrl, token }).post('/dev/premium');
    await secretStore.writeSecret(purchaseKey, 'true');
    return 'premium';
  }

  return {
    getStatus: async () => ({ isPremium: await hasPurchase() }),
    async buy() {
      if (user.email.includes('+cancel')) return 'cancelled';
      return user.email.includes('+fail') ? 'failed' : activatePremium();
    },
    restore: async () => ((await hasPurchase()) ? activatePremium() : 'nothingToRestore'),
  };
}
