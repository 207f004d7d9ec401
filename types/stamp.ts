import { z } from 'zod';

/** An ISO datetime in UTC with milliseconds, so that stamps sort as text. */
export const stampSchema = z.iso.datetime({ precision: 3 });
export type Stamp = z.infer<typeof stampSchema>;

/** The stamp of an untouched default, which any real edit beats. */
export const NEVER_EDITED: Stamp = '1970-01-01T00:00:00.000Z';

/** What sync merges by. A deleted record stays, marked, so that the delete can travel. */
export const stampedSchema = z.object({
  updatedAt: stampSchema,
  deletedAt: stampSchema.nullable(),
});
export type Stamped = z.infer<typeof stampedSchema>;
