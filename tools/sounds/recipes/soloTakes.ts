import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { fadeEnds } from '../kit/curves';
import { loudness } from '../kit/loudness';
import type { Position } from '../kit/place';
import { Random } from '../kit/random';
import { durationOf, eachChannel, mix, toFrames, type Decibels, type Stereo } from '../kit/signal';
import type { Space } from '../kit/space';
import { renderBout, type Bout } from '../models/animals/chorus';
import { mixSequence } from '../models/animals/sequence';
import type { Species } from '../models/animals/species';
import { renderNoiseFloor, spatializeCall } from '../models/outdoors';
import type { TakesRecipe } from '../recipe';

/** One take of a foreground animal. */
export interface Solo extends Position {
  species: Species;
  /** Solos with the same seed are the same individual. Default: a new individual. */
  traitSeed?: string;
  /** Default: a single call. */
  bout?: Bout;
  /** Another animal's solo, which starts `delaySec` into this one. */
  reply?: Solo & { delaySec: Seconds };
}

interface SoloPool {
  space: Space;
  solos: Solo[];
  gap: Gap;
}

/** The reverb decay, as a fraction of its 60 dB time, after which a bed masks the tail. */
const MASKED_TAIL_FRACTION = 0.5;
const NOISE_FADE_IN_SEC = 0.3;
const NOISE_FADE_OUT_SEC = 1.2;

function renderSolo(random: Random, solo: Solo, space: Space, tailSec: Seconds): Stereo {
  const { species, traitSeed, bout, reply } = solo;
  const renderCall = species.createIndividual(traitSeed ? new Random(traitSeed) : random);
  const dry = bout ? renderBout(random, renderCall, bout) : renderCall(random);
  const wet = eachChannel(spatializeCall(random, dry, solo, space), (channel) =>
    channel.subarray(0, toFrames(durationOf(dry) + tailSec)),
  );
  if (!reply) return wet;
  const wetReply = renderSolo(random, reply, space, tailSec);
  return eachChannel(wet, (channel, side) =>
    mixSequence([
      { signal: channel, startSec: 0 },
      { signal: wetReply[side], startSec: reply.delaySec },
    ]),
  );
}

/** Takes for a sound with a bed. Masked reverb tails are cut, so more takes fit the budget. */
export function createTakesOverBed({
  space,
  solos,
  gap,
  overBedDb,
}: SoloPool & { overBedDb: Decibels }): TakesRecipe {
  const tailSec = MASKED_TAIL_FRACTION * space.decaySec;
  return {
    count: solos.length,
    gap,
    overBedDb,
    render: (random, index) => renderSolo(random, solos[index], space, tailSec),
  };
}

/** Takes for a short sound. Each has its whole tail, and a noise floor relative to its loudness. */
export function createStandaloneTakes({
  space,
  solos,
  gap,
  noiseFloorDb,
}: SoloPool & { noiseFloorDb: Decibels }): TakesRecipe {
  return {
    count: solos.length,
    gap,
    render: (random, index) => {
      const solo = renderSolo(random, solos[index], space, space.decaySec);
      const noise = renderNoiseFloor(random, durationOf(solo[0]), loudness(solo) + noiseFloorDb);
      const fadedNoise = eachChannel(noise, (channel) =>
        fadeEnds(channel, NOISE_FADE_IN_SEC, NOISE_FADE_OUT_SEC),
      );
      return mix(solo, fadedNoise);
    },
  };
}
