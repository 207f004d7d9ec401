import { SCENE_COLORS } from '@/theme/scenes';

import { blended, solid, traced, veiled, type Coat } from '../coats';
import type { Frame } from '../frames';
import { crest, foreground, hills, type Contour } from '../shapes/land';
import { oval, type Spot } from '../shapes/outline';
import { dot, scattered } from '../shapes/specks';

const colors = SCENE_COLORS.noise;

const SUN: Spot = [48, -96];
const HALOS = [58, 82, 118, 170, 250];
const GRAIN_TOP = -300;

/** From far to near the waves lengthen and darken, as noise does from white to brown. */
const WAVES: Contour[] = [
  { seed: 2, y: -76, swing: 6, wavelength: 84 },
  { seed: 5, y: -61, swing: 9, wavelength: 130 },
  { seed: 9, y: -45, swing: 12, wavelength: 200 },
  { seed: 4, y: -28, swing: 13, wavelength: 300 },
];

/** Dunes shaped like waveforms, under a low sun that ripples through a grainy sky. */
export function drawNoise(frame: Frame): Coat[] {
  const grain = scattered(dot([0.35, 0.8]), {
    seed: 7,
    over: { ...frame, top: Math.max(frame.top, GRAIN_TOP), bottom: -76 },
    apart: 20,
  });
  return [
    veiled(grain, colors.light, [0.05, 0.7]),
    ...HALOS.map((radius) => solid(oval(SUN, radius), colors.haze, 5 / radius)),
    blended(oval(SUN, 42), colors.sun),
    ...WAVES.flatMap((wave, index) => [
      blended(hills(wave), colors.waves[index]),
      traced(crest(wave), colors.light, 0.9, 0.7 - index * 0.15),
    ]),
    solid(foreground({ seed: 12, y: -9, swing: 8, wavelength: 460 }), colors.ground),
  ];
}
