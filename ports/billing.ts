import type { Entitlement } from '@/types/entitlement';

import type { Unsubscribe } from './listener';

export type Ownership = Pick<Entitlement, 'premiumUnlocked' | 'transactionId'>;

export const NOT_OWNED: Ownership = { premiumUnlocked: false, transactionId: null };

export type BillingProblem =
  'cancelled' | 'pending' | 'alreadyOwned' | 'declined' | 'offline' | 'unavailable' | 'phoneOnly';

export class BillingError extends Error {
  constructor(
    readonly problem: BillingProblem,
    cause?: unknown,
  ) {
    super(`Billing: ${problem}`, { cause });
  }
}

/** The store's one product, which unlocks every sound. Each call may reject with a `BillingError`. */
export interface Billing {
  /** `price` is as the store writes it, in the buyer's currency. */
  getProduct(): Promise<{ price: string }>;
  buy(): Promise<Ownership>;
  /** May ask the buyer to sign in. */
  restore(): Promise<Ownership>;
  /** What the store says without asking the buyer anything. Null if it gives no clear answer. */
  check(): Promise<Ownership | null>;
  /** Also hears of a purchase that completes later, as when a parent approves it. */
  onPurchase(listener: (ownership: Ownership) => void): Unsubscribe;
}
