import type { Delivery } from '@/ports/scheduler';

/** iOS needs no extra permission for exact delivery. */
export function getDelivery(): Delivery {
  return { kind: 'exact' };
}
