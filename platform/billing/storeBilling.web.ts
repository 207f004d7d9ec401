import { type Billing, BillingError } from '@/ports/billing';

const refuse = (): Promise<never> => Promise.reject(new BillingError('phoneOnly'));

/** A browser has no store to buy from. */
export const storeBilling: Billing = {
  getProduct: refuse,
  buy: refuse,
  restore: refuse,
  check: async () => null,
  onPurchase: () => () => undefined,
};
