import { z } from 'zod';

/** Raise this when a record's shape changes, and migrate older versions in `unwrap`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function wrap(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** The stored record, or null if it is damaged or a newer version wrote it. */
export function unwrap<T>(text: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}
