import { SAMPLE_RATE, type Gain, type Hertz, type Seconds } from '@/types/units';

import { toFrames, type Mono } from './signal';

export type Millimeters = number;

/** A pocket of air, just closed off under water. */
export interface Bubble {
  radiusMm: Millimeters;
  gain: Gain;
  /** The share by which its pitch climbs while it fades 20 dB: 0 deep down, 0.4 at the surface. */
  rise: number;
  /** How fast it fades against a lone bubble in clean water: over 1 in froth. */
  damping?: number;
}

const MINNAERT_HZ_MM = 3260;
// What a bubble of 1 mm loses, in nepers a second, as sound and as heat.
const RADIATION_LOSS = 130;
const THERMAL_LOSS = 228;
/** The closing neck drives the bubble for about this many cycles, so it starts without a click. */
const ONSET_CYCLES = 0.5;
/** It is followed until it has faded by this many nepers, which is 52 dB. */
const LIFE_NEPERS = 6;
const HIGHEST_HZ = 22_000;

/** A bubble is a mass on a spring, stepped a sample at a time. This spring makes it ring at `hz`. */
const stiffnessFor = (hz: Hertz): number => 2 * Math.sin((Math.PI * hz) / SAMPLE_RATE);

/** Mixes one bubble's ring into `target`, from a moment at or after its start. */
export function addBubble(target: Mono, bubble: Bubble, at: Seconds = 0): void {
  const { radiusMm, gain, rise, damping = 1 } = bubble;
  const hz = MINNAERT_HZ_MM / radiusMm;
  const lastHz = hz * (1 + (rise * LIFE_NEPERS) / Math.LN10);
  if (lastHz > HIGHEST_HZ) return;

  const lossPerSec = (damping * (RADIATION_LOSS + THERMAL_LOSS / Math.sqrt(radiusMm))) / radiusMm;
  const loss = lossPerSec / SAMPLE_RATE;
  const fade = Math.exp(-loss);
  const onsetFade = fade * Math.exp(-hz / (ONSET_CYCLES * SAMPLE_RATE));
  const frames = Math.ceil(LIFE_NEPERS / loss);
  let stiffness = stiffnessFor(hz);
  const stiffening = (stiffnessFor(lastHz) - stiffness) / frames;

  const start = toFrames(at);
  const end = Math.min(target.length, start + frames);
  let stretch = 0;
  let speed = Math.sqrt(1 - (stiffness * stiffness) / 4);
  let level = gain;
  let unformed = gain;
  for (let i = start; i < end; i++) {
    target[i] += stretch * (level - unformed);
    stretch += stiffness * speed;
    speed -= stiffness * stretch;
    stiffness += stiffening;
    level *= fade;
    unformed *= onsetFade;
  }
}
