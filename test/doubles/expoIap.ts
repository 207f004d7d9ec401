import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const PRODUCT_ID = 'app.tinroof.unlock';
const events = new EventEmitter();

/** The state of the buyer's App Store or Google Play account. */
export const store = {};

export function resetStore() {
  events.removeAllListeners();
  Object.assign(store, {
    isAvailable: true,
    isConnected: false,
    isProductListed: true,
    purchases: [],
    finishedIds: [],
    /** A purchase state, or the error code that the payment sheet ends with. */
    paymentResult: 'purchased',
    /** Whether the payment result is reported by the request's promise, an event, or both. */
    channels: ['event', 'promise'],
    queryErrorCode: null,
  });
}

export function addPurchase(fields = {}) {
  const id = randomUUID();
  const purchase = {
    id,
    productId: PRODUCT_ID,
    purchaseState: 'purchased',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: false,
    ...(IS_IOS
      ? { store: 'apple', transactionId: id }
      : { store: 'google', purchaseToken: `token-${id}`, isAcknowledgedAndroid: false }),
    ...fields,
  };
  store.purchases = [purchase];
  return purchase;
}

export const emitPurchase = (purchase) => events.emit('purchase-updated', purchase);

const createNativeError = (code) => Object.assign(new Error(code), { code });

function assertConnected() {
  if (store.isAvailable && !store.isConnected) throw createNativeError('not-prepared');
}

/** expo-iap's native module. The library's own JavaScript runs on top of it. */
export const nativeModule = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  async initConnection() {
    // Android rejects when the store is unavailable, and iOS resolves to false.
    if (!store.isAvailable && !IS_IOS) throw createNativeError('init-connection');
    store.isConnected = store.isAvailable;
    return store.isConnected;
  },
  async fetchProducts() {
    assertConnected();
    const product = { id: PRODUCT_ID, platform: Platform.OS, displayPrice: '4,99 €' };
    return store.isProductListed ? [product] : [];
  },
  async getAvailableItems() {
    assertConnected();
    if (store.queryErrorCode) throw createNativeError(store.queryErrorCode);
    // The iOS pod's source is not in the package, so this assumes the worst case: no error.
    return store.isAvailable ? store.purchases : [];
  },
  async requestPurchase() {
    assertConnected();
    const { paymentResult, channels } = store;
    const isError = paymentResult !== 'purchased' && paymentResult !== 'pending';
    const result = isError
      ? createNativeError(paymentResult)
      : addPurchase({ purchaseState: paymentResult });
    if (channels.includes('event'))
      events.emit(isError ? 'purchase-error' : 'purchase-updated', result);
    if (!channels.includes('promise')) return IS_IOS ? null : [];
    if (isError) throw result;
    return IS_IOS ? result : [result];
  },
  syncIOS: async () => true,
  async finishTransaction(purchase, isConsumable) {
    if (!isConsumable) store.finishedIds.push(purchase.id);
  },
  async acknowledgePurchaseAndroid(token) {
    const purchase = store.purchases.find(({ purchaseToken }) => purchaseToken === token);
    purchase.isAcknowledgedAndroid = true;
    store.finishedIds.push(purchase.id);
  },
};
