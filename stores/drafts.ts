import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { EMPTY_DRAFT } from '@/rules/drafts';
import { draftSchema } from '@/types/draft';

import type { Archive } from './archive/archive';

const draftsSchema = z.object({
  current: draftSchema,
  /** The last unsaved mix that another source replaced. */
  displaced: draftSchema.nullable(),
});
export type Drafts = z.infer<typeof draftsSchema>;

export function createDraftsStore(archive: Archive): StoreApi<Drafts> {
  const initial = { current: EMPTY_DRAFT, displaced: null };
  return archive.single('drafts', draftsSchema, initial, { isDragged: true });
}
