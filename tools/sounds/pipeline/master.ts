import { fadeEnds } from '../kit/curves';
import { filter, highPass } from '../kit/filters';
import { limitPeaks } from '../kit/limiter';
import { powerSteps } from '../kit/loudness';
import { Random } from '../kit/random';
import {
  durationOf,
  eachChannel,
  fromDb,
  mix,
  toFrames,
  type Decibels,
  type Mono,
  type Stereo,
} from '../kit/signal';
import type { BedRecipe, Recipe, TakesRecipe } from '../recipe';
import { amplify, gainToTarget } from './gain';
import { closeLoop, cutLoop, LEAD_IN_SEC } from './loop';
import type { SoundAudio } from './perform';

const DC_BLOCK_HZ = 16;
const TAKE_FADE_IN_SEC = 0.002;
const TAKE_FADE_OUT_SEC = 0.25;
const TAIL_STEP_SEC = 0.01;
/** A take ends once it stays this far below its loudest moment. */
const TAIL_FLOOR_DB = -60;

const withoutDc = (channel: Mono): Mono => filter(channel, highPass(DC_BLOCK_HZ));

function renderBed(random: Random, { seconds, render, tones }: BedRecipe): Stereo {
  const open = render(random.fork('bed'), LEAD_IN_SEC + seconds, seconds);
  const loop = eachChannel(open, (channel) => closeLoop(withoutDc(channel), seconds));
  if (!tones) return loop;
  const hum = tones(random.fork('tones'), LEAD_IN_SEC + seconds, seconds);
  return mix(
    loop,
    eachChannel(hum, (channel) => cutLoop(channel, seconds)),
  );
}

function finishTake(take: Stereo): Stereo {
  const steps = powerSteps(take, TAIL_STEP_SEC);
  const floor = Math.max(...steps) * fromDb(TAIL_FLOOR_DB) ** 2;
  const frames = toFrames((steps.findLastIndex((power) => power > floor) + 1) * TAIL_STEP_SEC);
  return eachChannel(take, (channel) => {
    const body = withoutDc(channel.subarray(0, frames));
    return fadeEnds(body, TAKE_FADE_IN_SEC, Math.min(TAKE_FADE_OUT_SEC, durationOf(body) / 4));
  });
}

function renderTakes(random: Random, { count, gap, render }: TakesRecipe): SoundAudio['takes'] {
  const clips = Array.from({ length: count }, (_, index) =>
    finishTake(render(random.fork(`take ${index}`), index)),
  );
  return { clips, gap };
}

function balance(audio: SoundAudio, overBedDb: Decibels | undefined): SoundAudio {
  if (overBedDb === undefined) return audio;
  const { bed, takes } = audio;
  return amplify(audio, gainToTarget({ bed }), gainToTarget({ takes }) * fromDb(overBedDb));
}

const normalizeLoudness = (audio: SoundAudio): SoundAudio => amplify(audio, gainToTarget(audio));

function limitClips({ bed, takes }: SoundAudio, ceilingDb: Decibels): SoundAudio {
  return {
    bed: bed && limitPeaks(bed, ceilingDb),
    takes: takes && { ...takes, clips: takes.clips.map((clip) => limitPeaks(clip, ceilingDb)) },
  };
}

/** Renders a recipe into a closed loop and trimmed takes, at the library's target loudness. */
export function masterRecipe({ id, bed, takes, peakCeilingDb }: Recipe): SoundAudio {
  const random = new Random(id);
  const raw = { bed: bed && renderBed(random, bed), takes: takes && renderTakes(random, takes) };
  const normalized = normalizeLoudness(balance(raw, takes?.overBedDb));
  if (peakCeilingDb === undefined) return normalized;
  // The make-up gain after the first pass raises the peaks over `peakCeilingDb` again.
  const firstPass = normalizeLoudness(limitClips(normalized, peakCeilingDb));
  return normalizeLoudness(limitClips(firstPass, peakCeilingDb));
}
