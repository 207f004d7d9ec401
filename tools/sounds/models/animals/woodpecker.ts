import type { Hertz, Seconds } from '@/types/units';

import { ease, lerp } from '../../kit/curves';
import { addMode, type Mode } from '../../kit/modes';
import type { Random } from '../../kit/random';
import { silence, type Mono } from '../../kit/signal';
import { createNote } from './notes';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

const SHELL_MODE_COUNT = 60;
const MAX_MODE_HZ = 10_000;
/** The cycles in which a mode of dry wood decays by 60 dB. */
const DECAY_CYCLES = 45;
/** The bill's contact time low-passes each strike at this frequency. */
const CONTACT_CUTOFF_HZ = 3000;
const TAIL_SEC = 0.15;

/** Bending waves travel at a speed proportional to the square root of `hz`. */
const getDispersionDelay = (hz: Hertz): Seconds => 0.18 / Math.sqrt(hz);

/** Two air modes of the cavity, and the bending modes of the shell around it. */
function createTrunkModes(random: Random, cavityHz: Hertz): Mode[] {
  const minHz = 1.7 * cavityHz;
  const shellModes = Array.from({ length: SHELL_MODE_COUNT }, (_, index) => {
    const hz = minHz * (MAX_MODE_HZ / minHz) ** ((index + random.unit()) / SHELL_MODE_COUNT);
    const gain = random.normal(0, 0.6) / (1 + (hz / CONTACT_CUTOFF_HZ) ** 3);
    return { hz, decaySec: random.logNormal(DECAY_CYCLES / hz, 0.25), gain };
  });
  return [
    { hz: cavityHz, decaySec: 0.06, gain: 0.45 },
    { hz: cavityHz * random.between(2.1, 2.5), decaySec: 0.04, gain: -1.8 },
    ...shellModes,
  ];
}

/** The strike rate rises and the force falls during a roll. */
function renderDrumRoll(random: Random, modes: Mode[]): Mono {
  const strikeCount = random.integer(10, 16);
  const firstIntervalSec = random.between(0.055, 0.063);
  const output = silence(strikeCount * firstIntervalSec + TAIL_SEC);
  let startSec = 0;
  for (let index = 0; index < strikeCount; index++) {
    const progress = index / (strikeCount - 1);
    const force = (index === 0 ? 0.7 : 1) * lerp(1, 0.15, ease(1.4 * progress - 0.45));
    for (const mode of modes) {
      const gain = mode.gain * random.logNormal(force, 0.15);
      addMode(output, { ...mode, gain }, startSec + getDispersionDelay(mode.hz));
    }
    startSec += random.logNormal(firstIntervalSec * lerp(1, 0.66, progress), 0.015);
  }
  return output;
}

/** Dendrocopos major, drumming. Each individual has its own hollow trunk. */
export const DRUMMING_WOODPECKER: Species = {
  createIndividual: (traits) => {
    const modes = createTrunkModes(traits, traits.between(520, 720));
    return (random) => renderDrumRoll(random, modes);
  },
};

const CONTACT_VOICE: Voice = {
  harmonicsDb: [-5, 0, -9, -18],
  jitter: 0.015,
  breathDb: -18,
  attack: 0.15,
  release: 0.5,
  pitchSag: 0.1,
};
const CONTACT_CALL = [createNote(0.04, [1900, 2550, 2500, 1950], 0)];

/** Dendrocopos major, giving its short contact call. */
export const CALLING_WOODPECKER: Species = {
  createIndividual: () => (random) => renderNotes(random, CONTACT_VOICE, CONTACT_CALL),
};
