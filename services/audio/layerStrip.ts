import type { Stage } from '@/ports/audioOutput';
import { heardAs, type Placement } from '@/rules/placement';
import type { Hertz, Seconds } from '@/types/units';

import { createGlide } from './glide';
import type { Outlet, Sounding, Voice } from './voices/voice';

const ENTRY_SEC: Seconds = 0.15;
const EXIT_SEC: Seconds = 0.25;
const TREBLE_HZ: Hertz = 2500;

export interface LayerStrip extends Sounding {
  place(placement: Placement): void;
  /** Fades out, and returns when it will be silent. */
  leave(): Seconds;
}

/** Plays one voice at its volume and place, fading it in. */
export function createLayerStrip(
  stage: Stage,
  voice: Voice,
  placement: Placement,
  outlet: Outlet,
): LayerStrip {
  const { graph } = stage;
  // A shelf at 0 dB changes nothing, so a layer ahead is unfiltered and dulls smoothly behind.
  const shelf = graph.createBiquadFilter();
  shelf.type = 'highshelf';
  shelf.frequency.value = TREBLE_HZ;
  const panner = graph.createStereoPanner();
  const level = graph.createGain();
  shelf.connect(panner);
  panner.connect(level);
  level.connect(outlet.node);

  const first = heardAs(placement);
  const glideTreble = createGlide(graph, shelf.gain, first.trebleDb);
  const glidePan = createGlide(graph, panner.pan, first.pan);
  const glideGain = createGlide(graph, level.gain, 0);
  const sounding = voice(stage, { ...outlet, node: shelf });
  glideGain(first.gain, ENTRY_SEC);

  return {
    advance: sounding.advance,
    place(next) {
      const { gain, pan, trebleDb } = heardAs(next);
      glideGain(gain);
      glidePan(pan);
      glideTreble(trebleDb);
    },
    leave: () => glideGain(0, EXIT_SEC),
    dispose() {
      sounding.dispose();
      for (const node of [shelf, panner, level]) node.disconnect();
    },
  };
}
