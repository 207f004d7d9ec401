import { z } from 'zod';

import { soundRefSchema } from './sound';
import { stampedSchema } from './stamp';

export const MAX_LAYERS = 8;
export const MAX_SPACING_SEC = 120;
export const FULL_VOLUME = 100;

export const volumeSchema = z.int().min(0).max(FULL_VOLUME);
export const coordinateSchema = z.number().min(-1).max(1);
export const spacingSchema = z.int().min(0).max(MAX_SPACING_SEC);

const mixLayerSchema = z
  .object({
    id: z.uuid(),
    soundRef: soundRefSchema,
    volume: volumeSchema,
    /** From the left ear at -1 to the right ear at 1. */
    x: coordinateSchema,
    /** From behind at -1 to ahead at 1. */
    y: coordinateSchema,
    mode: z.enum(['continuous', 'spaced']),
    spacingMinSec: spacingSchema,
    spacingMaxSec: spacingSchema,
  })
  .refine((layer) => layer.spacingMinSec <= layer.spacingMaxSec);
export type MixLayer = z.infer<typeof mixLayerSchema>;
export type Position = Pick<MixLayer, 'x' | 'y'>;
export type LayerChange = Partial<Omit<MixLayer, 'id' | 'soundRef'>>;

export function hasUniqueSounds(layers: Pick<MixLayer, 'soundRef'>[]): boolean {
  return new Set(layers.map((layer) => layer.soundRef.id)).size === layers.length;
}

export const layersSchema = z.array(mixLayerSchema).max(MAX_LAYERS).refine(hasUniqueSounds);

export const mixSchema = stampedSchema.extend({
  id: z.uuid(),
  name: z.string().min(1),
  isStarter: z.boolean(),
  layers: layersSchema,
});
export type Mix = z.infer<typeof mixSchema>;
