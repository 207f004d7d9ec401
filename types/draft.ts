import { z } from 'zod';

import { layersSchema } from './mix';

/** The source that plays, or would on Play. A single sound is a draft with one layer. */
export const draftSchema = z.object({
  /** The saved mix that it was opened from, and that Save writes to. */
  mixId: z.uuid().nullable(),
  name: z.string().nullable(),
  layers: layersSchema,
  /** Whether it holds work that is saved nowhere else. */
  isEdited: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;
