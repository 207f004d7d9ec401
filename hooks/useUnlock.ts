import { useStore } from 'zustand';

import type { Unlock } from '@/services/unlock/unlock';
import type { Checkout } from '@/stores/checkout';

import { useApp } from './useApp';

export function useUnlock(): Unlock & Checkout & { isUnlocked: boolean } {
  const { services, stores } = useApp();
  const isUnlocked = useStore(stores.entitlement, (state) => state.premiumUnlocked);
  return { ...services.unlock, ...useStore(stores.checkout), isUnlocked };
}
