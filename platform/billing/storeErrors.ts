import { ErrorCode } from 'expo-iap';
import { z } from 'zod';

import { BillingError, type BillingProblem } from '@/ports/billing';

const PROBLEMS: Partial<Record<ErrorCode, BillingProblem>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [ErrorCode.PurchaseError]: 'declined',
  [ErrorCode.UserError]: 'declined',
  [ErrorCode.NetworkError]: 'offline',
};

const codedSchema = z.object({ code: z.enum(ErrorCode) }).catch({ code: ErrorCode.Unknown });

/** Sorts whatever expo-iap throws or reports. Anything unforeseen means the store is unavailable. */
export function asBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  return new BillingError(PROBLEMS[codedSchema.parse(error).code] ?? 'unavailable', error);
}
