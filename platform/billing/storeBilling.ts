import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { type Billing, BillingError, NOT_OWNED, type Ownership } from '@/ports/billing';

import { asBillingError } from './storeErrors';

const PRODUCT_ID = 'app.tinroof.unlock';

function isPaid(purchase: Purchase): boolean {
  const isRefunded = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === PRODUCT_ID && purchase.purchaseState === 'purchased' && !isRefunded;
}

function isPending({ productId, purchaseState }: Purchase): boolean {
  return productId === PRODUCT_ID && purchaseState !== 'purchased';
}

function accept(purchase: Purchase): Ownership {
  // Google refunds a purchase left unfinished for three days. The next check retries a failure.
  if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) {
    finishTransaction({ purchase, isConsumable: false }).catch(console.warn);
  }
  return { premiumUnlocked: true, transactionId: purchase.id };
}

function ownershipOf(purchases: Purchase[]): Ownership {
  const paid = purchases.find(isPaid);
  if (paid) return accept(paid);
  if (purchases.some(isPending)) throw new BillingError('pending');
  return NOT_OWNED;
}

/** Connects before every `request`, because Google Play drops connections silently. */
async function sendRequest<T>(request: () => Promise<T>): Promise<T> {
  try {
    // On iOS, a failed connection resolves to false instead of rejecting.
    if (!(await initConnection())) throw new BillingError('unavailable');
    return await request();
  } catch (error) {
    throw asBillingError(error);
  }
}

/** The store's answer may come by the request's promise, by a listener or by both. */
function showPaymentSheet(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    subscriptions.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
    const request = { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } };
    requestPurchase({ type: 'in-app', request }).then((result) => {
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** Billing through the App Store or Google Play, with no server between. */
export const storeBilling: Billing = {
  getProduct: () =>
    sendRequest(async () => {
      const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
      const price = products?.at(0)?.displayPrice;
      if (!price) throw new BillingError('unavailable');
      return { price };
    }),
  buy: () => sendRequest(async () => ownershipOf([await showPaymentSheet()])),
  restore: () =>
    sendRequest(async () => {
      await restorePurchases();
      return ownershipOf(await getAvailablePurchases());
    }),
  check: () =>
    sendRequest(async () => ownershipOf(await getAvailablePurchases())).catch(() => null),
  onPurchase(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (isPaid(purchase)) listener(accept(purchase));
    });
    return () => subscription.remove();
  },
};
