import { BillingError, type BillingProblem, type Ownership } from '@/ports/billing';
import { nextStamp } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { Checkout, CheckoutNotice } from '@/stores/checkout';

/** The one purchase. Each call tells the buyer how it ended, and none starts sound. */
export interface Unlock {
  loadPrice(): Promise<void>;
  buy(): Promise<void>;
  restore(): Promise<void>;
}

function problemOf(error: unknown): BillingProblem {
  return error instanceof BillingError ? error.problem : 'unavailable';
}

export function createUnlock({ billing, clock, device, stores, say, t }: Core): Unlock {
  const { checkout, entitlement, sheets } = stores;
  const isUnlocked = (): boolean => entitlement.getState().premiumUnlocked;

  function record(ownership: Ownership): void {
    entitlement.setState({ ...ownership, verifiedAt: nextStamp(clock.now()) });
    if (ownership.premiumUnlocked) sheets.getState().close('unlock');
  }

  function explain(notice: CheckoutNotice): void {
    if (sheets.getState().isOpen('unlock')) checkout.setState({ notice });
    else say(t(`unlock.notices.${notice}`));
  }

  async function requireNetwork(): Promise<void> {
    if (!(await device.isOnline())) throw new BillingError('offline');
  }

  async function restore(): Promise<void> {
    const ownership = await billing.restore();
    record(ownership);
    if (ownership.premiumUnlocked) say(t('unlock.restored'));
    else explain('nothingToRestore');
  }

  async function buy(): Promise<void> {
    try {
      const ownership = await billing.buy();
      if (!ownership.premiumUnlocked) return explain('declined');
      record(ownership);
      say(t('unlock.bought'));
    } catch (error) {
      const earlier = problemOf(error) === 'alreadyOwned' ? await billing.restore() : null;
      if (!earlier?.premiumUnlocked) throw error;
      record(earlier);
      say(t('unlock.boughtBefore'));
    }
  }

  async function attend(step: Checkout['waitingFor'], work: () => Promise<void>): Promise<void> {
    if (checkout.getState().waitingFor) return;
    checkout.setState({ waitingFor: step, notice: null });
    try {
      await requireNetwork();
      await work();
    } catch (error) {
      explain(problemOf(error));
    }
    checkout.setState({ waitingFor: null });
  }

  /** Refunds are never announced, so the store is asked at launch and on each return. */
  async function recheck(): Promise<void> {
    const before = entitlement.getState();
    const ownership = (await device.isOnline()) ? await billing.check() : null;
    // Closing the payment sheet is a return too, and that answer can be older than the purchase.
    if (!ownership || entitlement.getState() !== before) return;
    if (ownership.premiumUnlocked === before.premiumUnlocked) return;
    record(ownership);
    say(t(ownership.premiumUnlocked ? 'unlock.found' : 'unlock.revoked'));
  }

  billing.onPurchase((ownership) => {
    if (!isUnlocked()) say(t('unlock.bought'));
    record(ownership);
  });
  device.onForeground(recheck);
  void recheck();

  return {
    async loadPrice() {
      checkout.setState({ notice: null });
      try {
        await requireNetwork();
        checkout.setState({ price: (await billing.getProduct()).price });
      } catch (error) {
        checkout.setState({ price: null, notice: problemOf(error) });
      }
    },
    buy: () => attend('purchase', buy),
    restore: () => attend('restore', restore),
  };
}
