import type { Millimeters } from '../../kit/bubble';
import { addMode } from '../../kit/modes';
import type { Range } from '../../kit/random';
import { createBurstSource, type BurstOptions } from './bursts';
import type { FlowSource } from './flow';

interface PebbleOptions extends BurstOptions {
  /** The median diameter. */
  diameterMm: Millimeters;
}

/**
 * A pebble's elastic modes are ultrasonic. The audible click is acceleration noise, whose peak
 * frequency is inversely proportional to the contact time, and so to the diameter.
 */
const CLICK_HZ_MM = 90_000;
const DIAMETER_RATIO: Range = [0.65, 1.55];
/** The click and two resonances of the air gaps between stones, relative to the click frequency. */
const CLICK_MODES = [
  { hzRatio: 0.5, cycleCount: 12, gain: 0.3 },
  { hzRatio: 1, cycleCount: 9, gain: 1 },
  { hzRatio: 1.4, cycleCount: 35, gain: 0.45 },
];
const BOUNCE_COUNT: Range = [1, 4];
const FIRST_FLIGHT_SEC: Range = [0.02, 0.07];
/** Each bounce multiplies the impact speed and the flight time by this coefficient. */
const RESTITUTION: Range = [0.5, 0.8];

/** Stones that the water rolls over one another. Each grain is one stone bouncing to rest. */
export function createPebbleSource(options: PebbleOptions): FlowSource {
  return createBurstSource(options, (target, random, grain) => {
    const diameterMm = options.diameterMm * grain.sizeScale * random.logBetween(...DIAMETER_RATIO);
    const modes = CLICK_MODES.map(({ hzRatio, cycleCount, gain }) => {
      const hz = (hzRatio * CLICK_HZ_MM) / diameterMm;
      return { hz, decaySec: cycleCount / hz, gain: grain.gain * gain * random.between(-1, 1) };
    });
    const bounceCount = random.integer(...BOUNCE_COUNT);
    const firstFlightSec = random.between(...FIRST_FLIGHT_SEC);
    const restitution = random.between(...RESTITUTION);

    let time = grain.startSec;
    for (let index = 0; index < bounceCount; index++) {
      const speedRatio = restitution ** index;
      for (const mode of modes) addMode(target, { ...mode, gain: mode.gain * speedRatio }, time);
      time += firstFlightSec * speedRatio;
    }
  });
}
