import { type Billing, NOT_OWNED, type Ownership } from '@/ports/billing';
import type { KeyValueStore } from '@/ports/keyValueStore';

const FLAG = 'dev-store/purchased';
const OWNED: Ownership = { premiumUnlocked: true, transactionId: 'dev-purchase' };

/** A store with a fixed price that charges nothing. `account` is where it keeps its one flag. */
export function createLocalBilling(account: KeyValueStore): Billing {
  return {
    getProduct: async () => ({ price: '$4.99' }),
    async buy() {
      await account.write(FLAG, 'yes');
      return OWNED;
    },
    restore: async () => ((await account.readAll()).has(FLAG) ? OWNED : NOT_OWNED),
    // It volunteers nothing, so that Restore can be tried on a fresh install.
    check: async () => null,
    onPurchase: () => () => undefined,
  };
}
