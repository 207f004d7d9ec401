import type { Seconds } from '@/types/units';

import { curveThrough, ease, modulate, swell, type Curve } from '../../kit/curves';
import { bandPass, sweep } from '../../kit/filters';
import { convolve } from '../../kit/fourier';
import { decayed, ring } from '../../kit/modes';
import { whiteNoise } from '../../kit/noise';
import { addPlaced } from '../../kit/place';
import type { Random } from '../../kit/random';
import { eachChannel, fromDb, mix, stereoSilence, type Mono, type Stereo } from '../../kit/signal';
import { inSpace } from '../../kit/space';
import { pickFirePosition, renderCrack, renderCrackle } from './crackle';
import { applyHearth, type Fire } from './fire';
import { renderFlame } from './flame';

/** Renders one take: an occasional event that would be a landmark in the bed. */
export type FireEvent = (random: Random, fire: Fire) => Stereo;

/** Keeps the codec's pre-echo of the first transient away from the take's first sample. */
const ONSET_SEC: Seconds = 0.03;
const TAIL_SEC: Seconds = 0.15;
/** The bending modes of a free bar, relative to the lowest. */
const LOG_MODE_RATIOS = [1, 2.76, 5.4];
const IRON_MODE_COUNT = 14;

// Levels relative to the fire's snaps.
const SPARK_DB = -5;
const STEAM_JET_DB = -16;
const IRON_TICK_DB = -20;

/** A large steam pocket bursts, and throws sparks that tick as they land. */
export const renderPop: FireEvent = (random, fire) => {
  const seconds = random.between(0.3, 0.6);
  const sparks = { ...fire.snaps, clustersPerSec: 25, levelDb: fire.snaps.levelDb + SPARK_DB };
  const sound = renderCrackle(random, seconds, sparks, fire.width, (time) =>
    time < ONSET_SEC ? 0 : decayed(time, 1.5 * seconds),
  );
  // The pocket lies deep in the log, where the cavity resonates an octave lower.
  const deepSnaps = { ...fire.snaps, centerHz: fire.snaps.centerHz / 2 };
  const crack = renderCrack(random, random.logBetween(1.3, 2.5), deepSnaps);
  addPlaced(sound, crack, pickFirePosition(random, fire.width), ONSET_SEC);
  return applyHearth(random, sound, fire);
};

/** A split propagates along the grain, as a decelerating train of cracks. */
export const renderSplit: FireEvent = (random, fire) => {
  const seconds = random.between(0.4, 0.8);
  const sound = stereoSilence(seconds + TAIL_SEC);
  const position = pickFirePosition(random, fire.width);
  for (let time = ONSET_SEC; time < seconds; time += random.logNormal(0.02 + 0.12 * time, 0.7)) {
    const crack = renderCrack(random, random.powerLaw(0.2, 1.4, 1.6), fire.snaps);
    addPlaced(sound, crack, position, time);
  }
  return applyHearth(random, sound, fire);
};

/** A crack opens a sap channel. The steam jet's pitch and level fall with its pressure. */
export const renderSteamJet: FireEvent = (random, fire) => {
  const seconds = random.between(0.9, 1.4);
  const getPressure = curveThrough([
    [ONSET_SEC, 0],
    [0.1, 1],
    [seconds, 0],
  ]);
  const peakHz = random.logBetween(3500, 6000);
  const getSputter = swell(random, seconds, 45, 4);
  const jet = sweep(whiteNoise(random, seconds), (time) =>
    bandPass(peakHz * (0.7 + 0.3 * getPressure(time)), 3),
  );
  const sound = stereoSilence(seconds);
  const position = pickFirePosition(random, fire.width);
  const jetGain = fromDb(fire.snaps.levelDb + STEAM_JET_DB);
  addPlaced(
    sound,
    modulate(jet, (time) => jetGain * ease(getPressure(time)) * getSputter(time)),
    position,
  );
  addPlaced(sound, renderCrack(random, 0.8, fire.snaps), position, ONSET_SEC);
  return applyHearth(random, sound, fire);
};

/** Crumbling charcoal spreads a log's impact into a short noise burst, which excites its modes. */
function renderLogImpact(random: Random, fundamentalHz: number): Mono {
  const modes = LOG_MODE_RATIOS.map((ratio) => ({
    hz: fundamentalHz * ratio,
    decaySec: 0.07 / Math.sqrt(ratio),
    gain: 0.03 / ratio,
  }));
  const contact = modulate(whiteNoise(random, 0.03), (time) => decayed(time, 0.03));
  return convolve(contact, ring(modes));
}

/** A burnt log drops and bounces, and the fire flares on the fresh air. */
export const renderLogSettling: FireEvent = (random, fire) => {
  const seconds = random.between(1.5, 2.1);
  const getRamp = curveThrough([
    [ONSET_SEC, 0],
    [0.3, 1],
    [seconds, 0],
  ]);
  const getFlare: Curve = (time) => ease(getRamp(time));
  const sound = mix(
    eachChannel(renderFlame(random, seconds, fire.flame), (channel) =>
      modulate(channel, (time) => 0.7 * getFlare(time)),
    ),
    renderCrackle(random, seconds, { ...fire.snaps, clustersPerSec: 25 }, fire.width, getFlare),
  );
  const position = pickFirePosition(random, fire.width);
  const fundamentalHz = random.logBetween(190, 420);
  let time = ONSET_SEC;
  for (const bounceDb of [0, -5, -10]) {
    const gain = fromDb(fire.snaps.levelDb + bounceDb);
    addPlaced(sound, renderLogImpact(random, fundamentalHz), position, time, gain);
    time += random.between(0.05, 0.16);
  }
  return applyHearth(random, sound, fire);
};

/** An expanding iron plate sticks and slips against its bolts, at lengthening intervals. */
export const renderIronTicks: FireEvent = (random, fire) => {
  const seconds = random.between(0.9, 1.5);
  const sound = stereoSilence(seconds + TAIL_SEC);
  const position = pickFirePosition(random, fire.width);
  const modesHz = Array.from({ length: IRON_MODE_COUNT }, () => random.between(900, 7500));
  const intervalSec = random.between(0.12, 0.25);
  for (
    let time = ONSET_SEC;
    time < seconds;
    time += random.logNormal(intervalSec + 0.25 * time, 0.15)
  ) {
    const tick = ring(modesHz.map((hz) => ({ hz, decaySec: 110 / hz, gain: random.normal() })));
    addPlaced(
      sound,
      tick,
      position,
      time,
      random.logNormal(fromDb(fire.snaps.levelDb + IRON_TICK_DB), 0.3),
    );
  }
  // The plate is the outside of the firebox, so the enclosure does not filter it.
  return inSpace(random, sound, fire.space);
};
