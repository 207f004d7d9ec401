import { z } from 'zod';

import { stampSchema } from './stamp';

export const entitlementSchema = z.object({
  premiumUnlocked: z.boolean(),
  transactionId: z.string().nullable(),
  verifiedAt: stampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
