import type { Credentials } from '@pawmanac/core/accounts/user';

export type PurchaseOutcome = 'premium' | 'cancelled' | 'failed' | 'nothingToRestore';

/** The app stores' billing. An implementation also tells the server, which enforces the tier. */
export interface Billing {
  getStatus(): Promise<{ isPremium: boolean }>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
}

export type BillingFactory = (credentials: Credentials) => Billing;
