import { NEVER_EDITED, type Stamp, type Stamped } from '@/types/stamp';
import type { Instant } from '@/types/units';

/** A stamp later than the record's last, so that an edit wins even on a slow clock. */
export function nextStamp(now: Instant, last: Stamp = NEVER_EDITED): Stamp {
  return new Date(Math.max(now, Date.parse(last) + 1)).toISOString();
}

export function markEdited<T extends Stamped>(record: T, now: Instant): T {
  return { ...record, updatedAt: nextStamp(now, record.updatedAt), deletedAt: null };
}

export function markDeleted<T extends Stamped>(record: T, now: Instant): T {
  const stamp = nextStamp(now, record.updatedAt);
  return { ...record, updatedAt: stamp, deletedAt: stamp };
}

/** The record, unless it is absent or marked as deleted. */
export function live<T extends Stamped>(record: T | undefined): T | undefined {
  return record?.deletedAt === null ? record : undefined;
}

export function allLive<T extends Stamped>(records: Record<string, T>): T[] {
  return Object.values(records).filter(live);
}
