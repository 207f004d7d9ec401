import type { AudioGraph, GraphNode } from '@/ports/audioGraph';
import type { Clock } from '@/ports/clock';
import { volumeGain } from '@/rules/placement';
import type { Gain, Seconds } from '@/types/units';

import { createFade, type Fade } from './fade';
import { createGlide } from './glide';

/** Samples below the knee pass unchanged. Those above it bend towards the ceiling. */
const KNEE: Gain = 0.72;
const CEILING: Gain = 0.98;
/** A wave shaper reads only -1 to 1, so the sum is scaled down by this, and its curve back up. */
const HEADROOM: Gain = 2;
/** Odd, so that silence falls on a point of the curve. */
const CURVE_POINTS = 1025;

function softCeiling(): Float32Array {
  return Float32Array.from({ length: CURVE_POINTS }, (_, index) => {
    const sample = HEADROOM * ((2 * index) / (CURVE_POINTS - 1) - 1);
    const excess = Math.abs(sample) - KNEE;
    const room = CEILING - KNEE;
    return excess <= 0 ? sample : Math.sign(sample) * (KNEE + room * Math.tanh(excess / room));
  });
}

export interface MasterBus {
  input: GraphNode;
  fade: Fade;
  /** Returns when the volume will be there. */
  setVolume(volume: number, duration?: Seconds): Seconds;
}

/** What all layers pass through: the master volume, the timer's fade and a soft ceiling. */
export function createMasterBus(graph: AudioGraph, clock: Clock, volume: number): MasterBus {
  const master = graph.createGain();
  const fader = graph.createGain();
  const ceiling = graph.createWaveShaper();
  ceiling.curve = softCeiling();
  master.connect(fader);
  fader.connect(ceiling);
  ceiling.connect(graph.destination);

  const glide = createGlide(graph, master.gain, volumeGain(volume) / HEADROOM);
  return {
    input: master,
    fade: createFade(graph, fader.gain, clock),
    setVolume: (next, duration) => glide(volumeGain(next) / HEADROOM, duration),
  };
}
