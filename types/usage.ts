import { z } from 'zod';

export const USAGE_EVENTS = [
  'appOpened',
  'playbackStarted',
  'timerSet',
  'favoriteAdded',
  'mixCreated',
  'audioAdded',
  'reminderCreated',
  'unlockViewed',
] as const;
export type UsageEvent = (typeof USAGE_EVENTS)[number];

export const usageCountsSchema = z.partialRecord(z.enum(USAGE_EVENTS), z.int().positive());
export type UsageCounts = z.infer<typeof usageCountsSchema>;
