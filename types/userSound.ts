import { z } from 'zod';

import { stampedSchema, stampSchema } from './stamp';

export const userSoundSchema = stampedSchema.extend({
  id: z.uuid(),
  name: z.string().min(1),
  origin: z.enum(['recorded', 'imported', 'link']),
  sourceUrl: z.string().nullable(),
  /** A name within the app's audio folder, since the folder itself moves between updates. */
  localPath: z.string().nullable(),
  status: z.enum(['ready', 'missing', 'downloading', 'failed']),
  durationSec: z.number().positive(),
  /** Both trim points count from the start of the file. */
  trimStartSec: z.number().nonnegative(),
  trimEndSec: z.number().positive(),
  createdAt: stampSchema,
});
export type UserSound = z.infer<typeof userSoundSchema>;
export type Trim = Pick<UserSound, 'trimStartSec' | 'trimEndSec'>;
