import { z } from 'zod';

import { soundKey } from '@/rules/soundKey';
import type { Snapshot } from '@/types/snapshot';
import type { SoundRef } from '@/types/sound';
import type { Instant } from '@/types/units';

import { isResolvable } from './eligibility';
import { SNAPSHOT_VERSION } from './encode';
import { EMPTY_SNAPSHOT } from './merge';
import {
  accentRowSchema,
  favoriteRowSchema,
  linkRowSchema,
  mixRowSchema,
  themeRowSchema,
} from './rowSchemas';

export interface DecodeResult {
  /** The valid records only. */
  snapshot: Snapshot;
  writtenAt: Instant;
  isNewerFormat: boolean;
}

const EMPTY_RESULT: DecodeResult = { snapshot: EMPTY_SNAPSHOT, writtenAt: 0, isNewerFormat: false };

/** An array schema that drops the rows that fail `rowSchema` and keeps the rest. */
function createRowsSchema<T>(rowSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(rowSchema.nullable().catch(null))
    .transform((rows) => rows.filter((row) => row !== null));
}

const currentFormatSchema = z
  .object({
    version: z.literal(SNAPSHOT_VERSION),
    writtenOn: z.iso.date(),
    theme: themeRowSchema.catch(EMPTY_SNAPSHOT.theme),
    accent: accentRowSchema.catch(EMPTY_SNAPSHOT.accent),
    favorites: createRowsSchema(favoriteRowSchema),
    mixes: createRowsSchema(mixRowSchema),
    links: createRowsSchema(linkRowSchema),
  })
  .transform(({ writtenOn, theme, accent, ...rows }): DecodeResult => {
    const links = Object.fromEntries(rows.links);
    const hasSound = ({ soundRef }: { soundRef: SoundRef }): boolean =>
      isResolvable(soundRef, links);
    const mixes = Object.fromEntries(
      rows.mixes.filter(([, mix]) => mix.deletedAt !== null || mix.layers.every(hasSound)),
    );
    const favorites = Object.fromEntries(
      rows.favorites.filter(hasSound).map((favorite) => [soundKey(favorite.soundRef), favorite]),
    );
    const snapshot = { theme, accent, favorites, mixes, links };
    return { snapshot, writtenAt: Date.parse(writtenOn), isNewerFormat: false };
  });

const newerFormatSchema = z
  .object({ version: z.number().gt(SNAPSHOT_VERSION) })
  .transform((): DecodeResult => ({ ...EMPTY_RESULT, isNewerFormat: true }));

/** Parses and validates the output of `encodeSnapshot`. Malformed `text` gives an empty snapshot. */
export function decodeSnapshot(text: string): DecodeResult {
  try {
    return currentFormatSchema.or(newerFormatSchema).parse(JSON.parse(text));
  } catch {
    return EMPTY_RESULT;
  }
}
