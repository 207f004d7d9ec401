import { z } from 'zod';

import { nameProblem, tidyName } from '@/rules/names';
import type { Favorite } from '@/types/favorite';
import {
  coordinateSchema,
  hasUniqueSounds,
  MAX_LAYERS,
  spacingSchema,
  volumeSchema,
} from '@/types/mix';
import { ACCENTS, THEMES } from '@/types/settings';
import type { SyncedLayer, SyncedLink, SyncedMix, Tombstone } from '@/types/snapshot';
import type { SoundRef } from '@/types/sound';

/** A `Stamp` has a four-digit year, and a later edit must still be representable. */
const MAX_TIMESTAMP = Date.UTC(9999, 0);
/** Rounding can move a position on the unit circle slightly outside it. */
const MAX_RADIUS = 1.001;
const URL_WITH_CREDENTIALS = /^[^/]*\/\/[^/?#]*@/;

const secondsSchema = z.number().nonnegative();
const timestampSchema = z
  .int()
  .min(0)
  .max(MAX_TIMESTAMP)
  .transform((instant) => new Date(instant).toISOString());
const nameSchema = z
  .string()
  .refine((text) => nameProblem(text) === null)
  .transform(tidyName);
const urlSchema = z.url({ protocol: /^https?$/ }).refine((url) => !URL_WITH_CREDENTIALS.test(url));

/** Accepts bundled ids outside the catalogue, because a newer release may add sounds. */
const soundIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,64}$/)
  .transform((id): SoundRef => ({ kind: z.regexes.uuid().test(id) ? 'user' : 'bundled', id }));

const layerRowSchema = z
  .tuple([
    soundIdSchema,
    volumeSchema,
    coordinateSchema,
    coordinateSchema,
    z.literal([0, 1]),
    spacingSchema,
    spacingSchema,
  ])
  .transform(([soundRef, volume, x, y, isSpaced, spacingMinSec, spacingMaxSec]): SyncedLayer => {
    const mode = isSpaced ? 'spaced' : 'continuous';
    return { soundRef, volume, x, y, mode, spacingMinSec, spacingMaxSec };
  })
  .refine((layer) => layer.spacingMinSec <= layer.spacingMaxSec)
  .refine(({ x, y }) => Math.hypot(x, y) <= MAX_RADIUS);

const tombstoneRowSchema = z
  .tuple([z.uuid(), timestampSchema])
  .transform(([id, updatedAt]): [string, Tombstone] => [id, { updatedAt, deletedAt: updatedAt }]);

export const mixRowSchema = z
  .tuple([z.uuid(), timestampSchema, nameSchema, z.array(layerRowSchema).max(MAX_LAYERS)])
  .transform(([id, updatedAt, name, layers]): [string, SyncedMix] => [
    id,
    { name, layers, updatedAt, deletedAt: null },
  ])
  .refine(([, mix]) => hasUniqueSounds(mix.layers))
  .or(tombstoneRowSchema);

export const linkRowSchema = z
  .tuple([
    z.uuid(),
    timestampSchema,
    nameSchema,
    urlSchema,
    secondsSchema,
    secondsSchema,
    secondsSchema,
    timestampSchema,
  ])
  .transform((row): [string, SyncedLink] => {
    const [id, updatedAt, name, sourceUrl, durationSec, trimStartSec, trimEndSec, createdAt] = row;
    const stamps = { createdAt, updatedAt, deletedAt: null };
    return [id, { name, sourceUrl, durationSec, trimStartSec, trimEndSec, ...stamps }];
  })
  .refine(([, link]) => link.trimStartSec < link.trimEndSec && link.trimEndSec <= link.durationSec)
  .or(tombstoneRowSchema);

export const favoriteRowSchema = z
  .tuple([soundIdSchema, timestampSchema, timestampSchema, timestampSchema.nullable()])
  .transform(([soundRef, updatedAt, addedAt, deletedAt]): Favorite => ({
    soundRef,
    updatedAt,
    addedAt,
    deletedAt,
  }));

export const themeRowSchema = z
  .tuple([z.enum(THEMES), timestampSchema])
  .transform(([value, updatedAt]) => ({ value, updatedAt }));

export const accentRowSchema = z
  .tuple([z.enum(ACCENTS), timestampSchema])
  .transform(([value, updatedAt]) => ({ value, updatedAt }));
