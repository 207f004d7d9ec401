import { Platform } from 'react-native';

import { en } from '@/locales/en';
import { storeBilling } from '@/platform/billing/storeBilling';
import { addPurchase, emitPurchase, resetStore, store } from '@/test/doubles/expoIap';
import { launchPhone } from '@/test/support/phone';

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { nativeModule } = jest.requireActual('@/test/doubles/expoIap');
  return {
    __esModule: true,
    default: nativeModule,
    getNativeModule: () => nativeModule,
    NATIVE_ERROR_CODES: {},
  };
});

/** Ask to Buy arrives as an error on iOS, and a delayed payment as a purchase on Android. */
const PENDING_RESULT = Platform.select({ ios: 'deferred-payment', android: 'pending' });

let phone;
beforeEach(async () => {
  resetStore();
  phone = await launchPhone({ billing: storeBilling });
});

const isUnlocked = () => phone.sound('river').availability === 'ready';
const getOutcome = () => [isUnlocked(), phone.message()?.text];
const buyUnlock = () => phone.services.unlock.buy();

describe('the price', () => {
  test('is the localized text from the store', async () => {
    await phone.services.unlock.loadPrice();
    expect(phone.stores.checkout.getState().price).toBe('4,99 €');
  });

  test('is unavailable if the store does not list the product', async () => {
    store.isProductListed = false;
    await phone.services.unlock.loadPrice();
    expect(phone.stores.checkout.getState()).toMatchObject({ price: null, notice: 'unavailable' });
  });
});

describe('buying', () => {
  test.each([[['event']], [['promise']], [['event', 'promise']]])(
    'unlocks when the result arrives by %j',
    async (channels) => {
      store.channels = channels;
      await buyUnlock();
      expect(getOutcome()).toEqual([true, en.unlock.bought]);
    },
  );

  test('finishes the transaction as a non-consumable', async () => {
    await buyUnlock();
    expect(store.finishedIds).toContain(store.purchases[0].id);
  });

  test('reconnects after the store dropped the connection', async () => {
    store.isConnected = false;
    await buyUnlock();
    expect(isUnlocked()).toBe(true);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    [PENDING_RESULT, 'pending'],
    ['purchase-error', 'declined'],
    ['network-error', 'offline'],
    ['service-error', 'unavailable'],
    ['already-owned', 'alreadyOwned'],
  ])('keeps the lock after %s, and shows the %s notice', async (paymentResult, notice) => {
    store.paymentResult = paymentResult;
    await buyUnlock();
    expect(getOutcome()).toEqual([false, en.unlock.notices[notice]]);
    expect(store.finishedIds).toEqual([]);
  });

  test('restores a purchase that the account already owns', async () => {
    addPurchase();
    store.paymentResult = 'already-owned';
    await buyUnlock();
    expect(getOutcome()).toEqual([true, en.unlock.boughtBefore]);
  });

  test('unlocks when a pending purchase is approved later', async () => {
    store.paymentResult = PENDING_RESULT;
    await buyUnlock();
    emitPurchase(addPurchase());
    expect(getOutcome()).toEqual([true, en.unlock.bought]);
  });
});

describe('restoring', () => {
  test('unlocks if the account owns the product', async () => {
    addPurchase();
    await phone.services.unlock.restore();
    expect(getOutcome()).toEqual([true, en.unlock.restored]);
  });

  test('finds nothing if the account owns only another product', async () => {
    addPurchase({ productId: 'app.tinroof.other' });
    await phone.services.unlock.restore();
    expect(getOutcome()).toEqual([false, en.unlock.notices.nothingToRestore]);
  });
});

describe.each(['buy', 'restore'])('%s', (operation) => {
  test('shows the offline notice without a network', async () => {
    phone.device.online = false;
    await phone.services.unlock[operation]();
    expect(getOutcome()).toEqual([false, en.unlock.notices.offline]);
  });

  test('shows the unavailable notice if the connection fails', async () => {
    store.isAvailable = false;
    await phone.services.unlock[operation]();
    expect(getOutcome()).toEqual([false, en.unlock.notices.unavailable]);
  });
});

test('a purchase that completed while the app was closed is finished at launch', async () => {
  const { id } = addPurchase();
  await phone.relaunch();
  expect([isUnlocked(), store.finishedIds]).toEqual([true, [id]]);
});

describe('an existing unlock', () => {
  beforeEach(async () => {
    await buyUnlock();
    store.purchases = [];
  });

  test.each([
    ['omits the purchase', () => {}],
    ['marks it as revoked', () => addPurchase({ revocationDateIOS: 2 })],
  ])('is removed when the store %s', async (_response, refundPurchase) => {
    refundPurchase();
    await phone.enterForeground();
    expect(getOutcome()).toEqual([false, en.unlock.revoked]);
  });

  test.each([
    ['the device is offline', () => (phone.device.online = false)],
    ['the store is unavailable', () => (store.isAvailable = false)],
    ['the query fails', () => (store.queryErrorCode = 'service-error')],
  ])('survives a launch while %s', async (_condition, injectFailure) => {
    injectFailure();
    await phone.relaunch();
    expect(isUnlocked()).toBe(true);
  });
});
