import { soloLayer } from '@/rules/layers';
import type { LayerChange, Mix, MixLayer } from '@/types/mix';
import { NEVER_EDITED } from '@/types/stamp';

import type { CatalogueSound } from './catalogue';

/** The ids are fixed, so that every device's starter mix is the same record to sync. */
const fixedId = (index: number): string => `7f1e0f00-0000-4000-8000-00000000000${index}`;

const LAYERS: [CatalogueSound['id'], LayerChange][] = [
  ['rain-on-tin', { volume: 80, x: 0, y: 0.55 }],
  [
    'rolling-thunder',
    { volume: 55, x: -0.55, y: -0.4, mode: 'spaced', spacingMinSec: 40, spacingMaxSec: 110 },
  ],
  ['campfire', { volume: 55, x: 0.6, y: 0.1 }],
  ['crickets', { volume: 30, x: 0.25, y: -0.6 }],
];

export const STARTER_MIX: Mix = {
  id: fixedId(0),
  name: 'Porch at Dusk',
  isStarter: true,
  layers: LAYERS.map(([id, settings], index): MixLayer => ({
    ...soloLayer(fixedId(index + 1), { kind: 'bundled', id }),
    ...settings,
  })),
  updatedAt: NEVER_EDITED,
  deletedAt: null,
};
