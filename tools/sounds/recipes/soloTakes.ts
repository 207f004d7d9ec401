import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { ease, modulate, type Curve } from '../kit/curves';
import { loudness } from '../kit/loudness';
import type { Position } from '../kit/place';
import { Random, type Range } from '../kit/random';
import {
  addStereo,
  durationOf,
  eachChannel,
  fromDb,
  mix,
  stereoSilence,
  type Decibels,
  type Stereo,
} from '../kit/signal';
import type { Space } from '../kit/space';
import { renderBout, type Bout } from '../models/animals/chorus';
import { mixSequence } from '../models/animals/sequence';
import type { Species } from '../models/animals/species';
import { getCallLoudness, spatializeCall } from '../models/outdoors';
import type { TakesRecipe } from '../recipe';
import { renderHabitatExcerpt, type Habitat } from './habitat';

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

interface PoolOverBed extends SoloPool {
  overBedDb: Decibels;
}

interface StandalonePool extends SoloPool {
  ambience: Habitat;
  /** The ambience's loudness relative to the nearest solo. It is the same in every take. */
  ambienceDb: Decibels;
  /** How long a take continues after its last call. */
  tailSec: Range;
}

/** The reverb decay, as a fraction of its 60 dB time, after which a bed masks the tail. */
const MASKED_TAIL_FRACTION = 0.45;
const AMBIENCE_FADE_SEC = 1.2;

/** Overlaps standalone takes by about one fade, so that their ambience is continuous. */
export const CROSSFADE_GAP: Gap = { minSec: -1.8, maxSec: -0.8 };

function renderSolo(random: Random, solo: Solo, space: Space, tailSec: Seconds): Stereo {
  const { species, traitSeed, bout, reply } = solo;
  const renderCall = species.createIndividual(traitSeed ? new Random(traitSeed) : random);
  const dry = bout ? renderBout(random, renderCall, bout) : renderCall(random);
  const wet = stereoSilence(durationOf(dry) + tailSec);
  addStereo(wet, spatializeCall(random, dry, solo, space));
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
export function createTakesOverBed({ space, solos, gap, overBedDb }: PoolOverBed): TakesRecipe {
  const tailSec = MASKED_TAIL_FRACTION * space.decaySec;
  return {
    count: solos.length,
    gap,
    overBedDb,
    render: (random, index) => renderSolo(random, solos[index], space, tailSec),
  };
}

/** Renders a habitat at `lufs`, with equal-power fades at both ends. */
function renderAmbience(
  random: Random,
  seconds: Seconds,
  habitat: Habitat,
  lufs: Decibels,
): Stereo {
  const ambience = renderHabitatExcerpt(random, seconds, habitat);
  const gain = fromDb(lufs - loudness(ambience));
  const getGain: Curve = (time) =>
    gain * Math.sqrt(ease(Math.min(time, seconds - time) / AMBIENCE_FADE_SEC));
  return eachChannel(ambience, (channel) => modulate(channel, getGain));
}

/** Takes for a short sound, which has no bed. Each take carries its own faint ambience. */
export function createStandaloneTakes(pool: StandalonePool): TakesRecipe {
  const { space, solos, gap, ambience, ambienceDb, tailSec } = pool;
  const nearestM = Math.min(...solos.map(({ distanceM }) => distanceM));
  const ambienceLufs = getCallLoudness(nearestM) + ambienceDb;
  return {
    count: solos.length,
    gap,
    render: (random, index) => {
      const solo = renderSolo(random, solos[index], space, random.between(...tailSec));
      return mix(solo, renderAmbience(random, durationOf(solo[0]), ambience, ambienceLufs));
    },
  };
}
