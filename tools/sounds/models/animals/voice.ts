import type { Seconds } from '@/types/units';

import { drift, ease, lerp, modulate, swell, type Curve } from '../../kit/curves';
import { filter, lowPass } from '../../kit/filters';
import { whiteNoise } from '../../kit/noise';
import { oscillate } from '../../kit/oscillator';
import type { Random } from '../../kit/random';
import { durationOf, fromDb, rms, TAU, type Decibels, type Mono } from '../../kit/signal';
import type { Note, Vibrato } from './notes';
import { mixSequence } from './sequence';

/** The timbre of a species with a tonal call. */
export interface Voice {
  /** The level of each harmonic after the vocal tract, from the fundamental up. */
  harmonicsDb: Decibels[];
  /** Standard deviation of the pitch, as a fraction of it. */
  jitter: number;
  /** The level of the noise sidebands that turbulent airflow adds to the tone. */
  breathDb: Decibels;
  /** The rise and fall times of the air pressure, as fractions of a note's duration. */
  attack: number;
  release: number;
  /** The drop in pitch at zero pressure, as a fraction of the pitch. */
  pitchSag: number;
}

const NO_VIBRATO: Vibrato = { hz: 0, pitchDepth: 0, gainDepth: 0 };
const JITTER_HZ = 90;
const SHIMMER_HZ = 35;
/** Shimmer and jitter have one cause, unsteady air pressure, so they scale together. */
const SHIMMER_DB_PER_JITTER = 180;
const BREATH_BANDWIDTH_HZ = 400;

/** Interpolates evenly spaced points with a Catmull-Rom spline, so that its slope is continuous. */
function createSpline(points: number[], seconds: Seconds): Curve {
  const lastIndex = points.length - 1;
  const getPoint = (index: number): number => points[Math.min(lastIndex, Math.max(0, index))];
  return (time) => {
    const position = (lastIndex * time) / seconds;
    const index = Math.floor(position);
    const t = position - index;
    const [a, b, c, d] = [
      getPoint(index - 1),
      getPoint(index),
      getPoint(index + 1),
      getPoint(index + 2),
    ];
    return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
  };
}

function applyBreathNoise(random: Random, tone: Mono, levelDb: Decibels): Mono {
  const noise = filter(whiteNoise(random, durationOf(tone)), lowPass(BREATH_BANDWIDTH_HZ));
  const depth = fromDb(levelDb) / rms(noise);
  return tone.map((sample, i) => sample * (1 + depth * noise[i]));
}

function renderNote(random: Random, voice: Voice, note: Note): Mono {
  const { seconds, contour, vibrato = NO_VIBRATO, envelope = [1] } = note;
  const detune = random.logNormal(1, voice.jitter);
  const getContour = createSpline(contour, seconds);
  const getEnvelope = createSpline(envelope, seconds);
  const getJitter = drift(random, seconds, JITTER_HZ);
  const getShimmer = swell(random, seconds, SHIMMER_HZ, SHIMMER_DB_PER_JITTER * voice.jitter);
  const getPhaseDrift = drift(random, seconds, vibrato.hz / 4);
  const getVibrato: Curve = (time) => Math.sin(TAU * vibrato.hz * time + getPhaseDrift(time));
  const getPressure: Curve = (time) =>
    ease(time / (seconds * voice.attack)) * ease((seconds - time) / (seconds * voice.release));

  const getPitch: Curve = (time) =>
    getContour(time) *
    lerp(1 - voice.pitchSag, 1, getPressure(time)) *
    (detune + vibrato.pitchDepth * getVibrato(time) + voice.jitter * getJitter(time));
  const getGain: Curve = (time) =>
    getPressure(time) *
    getEnvelope(time) *
    getShimmer(time) *
    (1 - (vibrato.gainDepth * (1 - getVibrato(time))) / 2);
  const tone = oscillate(seconds, getPitch, voice.harmonicsDb);
  return modulate(applyBreathNoise(random, tone, voice.breathDb), getGain);
}

/** Renders notes in sequence, with random variation in pitch, level and timing. */
export function renderNotes(random: Random, voice: Voice, notes: Note[]): Mono {
  let nextStartSec = 0;
  const events = notes.map((note) => {
    const startSec = nextStartSec;
    nextStartSec += note.seconds + note.gapSec * random.between(0.92, 1);
    return { signal: renderNote(random, voice, note), startSec, gain: fromDb(note.levelDb) };
  });
  return mixSequence(events);
}
