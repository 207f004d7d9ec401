import type { Seconds } from '@/types/units';

import { poissonTimes } from './events';
import { lowPass, sweep } from './filters';
import { convolve } from './fourier';
import { decayed } from './modes';
import type { Random } from './random';
import {
  add,
  eachChannel,
  fromDb,
  mix,
  rms,
  scale,
  silence,
  toFrames,
  type Decibels,
  type Mono,
  type Stereo,
} from './signal';

/** How a place echoes. */
export interface Space {
  /** The time that low notes take to fall by 60 dB. */
  decaySec: Seconds;
  /** The same at 8 kHz. */
  trebleDecaySec: Seconds;
  /** The wait for the first echo. */
  firstEchoSec: Seconds;
  /** Thousands between walls, hundreds among trees, tens among hills. */
  echoesPerSec: number;
  /** The echoes' level against the direct sound, for low notes. */
  wetDb: Decibels;
}

export const SMALL_ROOM: Space = {
  decaySec: 0.42,
  trebleDecaySec: 0.24,
  firstEchoSec: 0.004,
  echoesPerSec: 5000,
  wetDb: -5,
};
export const OPEN_GROUND: Space = {
  decaySec: 0.7,
  trebleDecaySec: 0.3,
  firstEchoSec: 0.012,
  echoesPerSec: 700,
  wetDb: -16,
};
export const WOODLAND: Space = {
  decaySec: 1.6,
  trebleDecaySec: 0.7,
  firstEchoSec: 0.02,
  echoesPerSec: 1800,
  wetDb: -7,
};

const TREBLE_HZ = 8000;
/** The share of a channel's echoes that comes back from the other side. */
const CROSS_FEED = 0.4;

function impulseResponse(random: Random, space: Space): Mono {
  const { decaySec, trebleDecaySec, firstEchoSec } = space;
  const echoes = silence(firstEchoSec + decaySec);
  for (const time of poissonTimes(random, decaySec, space.echoesPerSec)) {
    echoes[toFrames(firstEchoSec + time)] = random.normal() * decayed(time, decaySec);
  }
  const gain = fromDb(space.wetDb) / (rms(echoes) * Math.sqrt(echoes.length));
  // A gentle low-pass is 6 dB down at its cutoff, which sinks as the treble dies away.
  const trebleLossDbPerSec = Math.max(0, 60 / trebleDecaySec - 60 / decaySec);
  return sweep(scale(echoes, gain), (time) =>
    lowPass((6 * TREBLE_HZ) / (trebleLossDbPerSec * time), 0.5),
  );
}

/** A sound together with its echoes in a space. The result is longer by their tail. */
export function inSpace(random: Random, sound: Stereo, space: Space): Stereo {
  const echoes = eachChannel(sound, (channel, side) => {
    const sent = scale(channel, 1 - CROSS_FEED);
    add(sent, sound[1 - side], 0, CROSS_FEED);
    return convolve(sent, impulseResponse(random, space));
  });
  return mix(sound, echoes);
}
