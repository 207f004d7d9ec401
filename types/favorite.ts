import type { z } from 'zod';

import { soundRefSchema } from './sound';
import { stampedSchema, stampSchema } from './stamp';

export const favoriteSchema = stampedSchema.extend({
  soundRef: soundRefSchema,
  addedAt: stampSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
