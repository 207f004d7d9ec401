import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BillingProblem } from '@/ports/billing';

export type CheckoutNotice = BillingProblem | 'nothingToRestore';

/** Where things stand with the store. */
export interface Checkout {
  /** Null until the store has named one. */
  price: string | null;
  waitingFor: 'purchase' | 'restore' | null;
  notice: CheckoutNotice | null;
}

export function createCheckoutStore(): StoreApi<Checkout> {
  return createStore<Checkout>(() => ({ price: null, waitingFor: null, notice: null }));
}
