import type { Hertz, Seconds } from '@/types/units';

import { modulate, swell, type Curve } from '../../kit/curves';
import { bell, filter, highShelf, sweep, type Biquad } from '../../kit/filters';
import { diffuseNoise } from '../../kit/noise';
import { panGains, SPEED_OF_SOUND_M_PER_SEC } from '../../kit/place';
import type { Random } from '../../kit/random';
import {
  addStereo,
  atLevel,
  eachChannel,
  fromDb,
  mix,
  TAU,
  type Decibels,
  type Meters,
  type Stereo,
} from '../../kit/signal';
import { inSpace, SMALL_ROOM } from '../../kit/space';
import type { BedRecipe } from '../../recipe';
import { createFlowSpectrum, type FlowNoise } from '../flowNoise';
import { createPeriodicDrift, renderHum, roundToLoop, type Hum } from './hum';
import { renderRattle, type Rattle } from './rattle';

/** A fan in a room. Levels are relative to the airflow's. */
interface Fan {
  rotor: { rpm: number; bladeCount: number; diameterM: Meters };
  airflow: FlowNoise;
  /** Trailing-edge noise, with its modulation depths at the blade rate and the rotation rate. */
  swish: { peakHz: Hertz; levelDb: Decibels; perBladeDb: Decibels; perRotationDb: Decibels };
  /** The tone of the blades passing a strut or the outlet. A slow rotor has none. */
  bladePass?: Pick<Hum, 'harmonicsDb' | 'levelDb'>;
  /** Unequal blades add a tone at every multiple of the rotation rate. */
  shaftOrdersDb: Decibels;
  motors: Hum[];
  rattle?: Rattle;
  /** The resonances of the case and duct. */
  housing: Biquad[];
  /** The period of a head that turns from side to side. */
  oscillationSec?: Seconds;
}

/** Eddies drawn into the rotor modulate its loading, and so its noise and its tones. */
const INFLOW = { rateHz: 9, noiseDepthDb: 0.45, toneDepthDb: 1.5 };
/** They also spread each blade-pass harmonic into a narrow band. */
const SIDEBAND = { q: 14, gainDb: 5 };
/** An induction motor's speed varies with its load, here by about 0.2%. */
const SPEED_DRIFT = { maxHz: 0.6, phaseLeadSec: 0.001 };
const SHAFT_ORDERS = { count: 64, deviationDb: 6 };
/** The many minor resonances that any case has besides its main ones. */
const PANEL_MODES = { count: 36, minHz: 200, maxHz: 9000, q: 30, deviationDb: 3.5 };
/** An oscillating head at its largest angle from the listener. */
const OFF_AXIS = { direction: 0.4, levelDb: -1.5, trebleHz: 1200, trebleDb: -2.5 };
/** The listener's angle, as a fraction of the oscillation's amplitude. */
const LISTENER_HEADING = 0.25;
const CHANNEL_CORRELATION = 0.6;
/** A blade passes one ear this fraction of the blade period before the other. */
const INTERAURAL_BLADE_PHASE = 0.2;

const getRotationHz = ({ rotor }: Fan, loopSec: Seconds): Hertz =>
  roundToLoop(rotor.rpm / 60, loopSec);

function renderSwish(random: Random, seconds: Seconds, rotationHz: Hertz, fan: Fan): Stereo {
  const { bladeCount, diameterM } = fan.rotor;
  const { peakHz, levelDb, perBladeDb, perRotationDb } = fan.swish;
  const tipMach = (Math.PI * diameterM * rotationHz) / SPEED_OF_SOUND_M_PER_SEC;
  const spectrum = createFlowSpectrum({ kneeHz: peakHz, riseDb: 8, fallDb: 9 });
  const noise = diffuseNoise(random, seconds, spectrum, CHANNEL_CORRELATION);
  const swish = eachChannel(noise, (channel, side) => {
    const getAngle: Curve = (time) =>
      TAU * (rotationHz * time + (side * INTERAURAL_BLADE_PHASE) / bladeCount);
    const dopplerShifted = sweep(channel, (time) =>
      bell(peakHz * (1 + tipMach * Math.cos(getAngle(time))), 6, 4),
    );
    return modulate(dopplerShifted, (time) => {
      const angle = getAngle(time);
      return fromDb(perBladeDb * Math.cos(bladeCount * angle) + perRotationDb * Math.cos(angle));
    });
  });
  return atLevel(swish, levelDb);
}

function applyOscillation(sound: Stereo, loopSec: Seconds, { oscillationSec }: Fan): Stereo {
  if (oscillationSec === undefined) return sound;
  const oscillationHz = roundToLoop(1 / oscillationSec, loopSec);
  const getHeading: Curve = (time) => Math.sin(TAU * oscillationHz * time);
  const getOffAxis: Curve = (time) =>
    ((getHeading(time) - LISTENER_HEADING) / (1 + LISTENER_HEADING)) ** 2;
  const { direction, levelDb, trebleHz, trebleDb } = OFF_AXIS;
  return eachChannel(sound, (channel, side) => {
    const shelved = sweep(channel, (time) => highShelf(trebleHz, trebleDb * getOffAxis(time)));
    return modulate(
      shelved,
      (time) => panGains(direction * getHeading(time))[side] * fromDb(levelDb * getOffAxis(time)),
    );
  });
}

function createPanelModes(random: Random): Biquad[] {
  const { count, minHz, maxHz, q, deviationDb } = PANEL_MODES;
  return Array.from({ length: count }, () =>
    bell(random.logBetween(minHz, maxHz), q, random.normal(0, deviationDb)),
  );
}

function renderAirNoise(random: Random, seconds: Seconds, loopSec: Seconds, fan: Fan): Stereo {
  const rotationHz = getRotationHz(fan, loopSec);
  const spectrum = createFlowSpectrum(fan.airflow);
  const air = mix(
    diffuseNoise(random.fork('airflow'), seconds, spectrum, CHANNEL_CORRELATION),
    renderSwish(random.fork('swish'), seconds, rotationHz, fan),
  );
  if (fan.rattle) addStereo(air, renderRattle(random.fork('rattle'), seconds, fan.rattle));
  const sidebands = (fan.bladePass?.harmonicsDb ?? []).map((_, index) =>
    bell(
      (index + 1) * fan.rotor.bladeCount * rotationHz,
      SIDEBAND.q,
      SIDEBAND.gainDb / (index + 1),
    ),
  );
  const resonances = [...sidebands, ...createPanelModes(random.fork('panels')), ...fan.housing];
  const getLoading = swell(random.fork('inflow'), seconds, INFLOW.rateHz, INFLOW.noiseDepthDb);
  const filtered = eachChannel(air, (channel) =>
    filter(modulate(channel, getLoading), ...resonances),
  );
  return inSpace(random.fork('room'), applyOscillation(filtered, loopSec, fan), SMALL_ROOM);
}

function createRotorHums(random: Random, loopSec: Seconds, fan: Fan): Hum[] {
  const rotationHz = getRotationHz(fan, loopSec);
  const getLevelDb = createFlowSpectrum(fan.airflow);
  const getDrift = createPeriodicDrift(random, loopSec, SPEED_DRIFT.maxHz);
  const shaftOrders: Hum = {
    hz: rotationHz,
    harmonicsDb: Array.from({ length: SHAFT_ORDERS.count }, (_, index) =>
      random.normal(getLevelDb((index + 1) * rotationHz), SHAFT_ORDERS.deviationDb),
    ),
    levelDb: fan.shaftOrdersDb,
    flutterDb: INFLOW.toneDepthDb,
    getPhaseLead: (time) => SPEED_DRIFT.phaseLeadSec * getDrift(time),
  };
  if (!fan.bladePass) return [shaftOrders];
  return [shaftOrders, { ...shaftOrders, ...fan.bladePass, hz: fan.rotor.bladeCount * rotationHz }];
}

function renderTones(random: Random, seconds: Seconds, loopSec: Seconds, fan: Fan): Stereo {
  const hums = [...createRotorHums(random, loopSec, fan), ...fan.motors];
  const tones = hums.map((hum, index) => renderHum(random.fork(index), seconds, loopSec, hum));
  return applyOscillation(mix(...tones), loopSec, fan);
}

/** A fan's bed, in which every rotating part completes a whole number of cycles in `loopSec`. */
export function createFanBed(loopSec: Seconds, fan: Fan): BedRecipe {
  return {
    seconds: loopSec,
    render: (random, seconds) => renderAirNoise(random, seconds, loopSec, fan),
    tones: (random, seconds) => renderTones(random, seconds, loopSec, fan),
  };
}
