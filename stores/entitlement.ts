import type { StoreApi } from 'zustand/vanilla';

import { type Entitlement, entitlementSchema } from '@/types/entitlement';
import { NEVER_EDITED } from '@/types/stamp';

import type { Archive } from './archive/archive';

export function createEntitlementStore(archive: Archive): StoreApi<Entitlement> {
  return archive.single('entitlement', entitlementSchema, {
    premiumUnlocked: false,
    transactionId: null,
    verifiedAt: NEVER_EDITED,
  });
}
