import type { Samples } from '@/ports/audioGraph';
import type { AudioDecoder } from '@/ports/audioOutput';
import type { Chance } from '@/ports/chance';
import { isStreamed } from '@/rules/own/limits';
import { crossfadeLoop, findLoopPoint } from '@/rules/own/loopPoint';
import {
  type Channels,
  countFrames,
  fadeEdges,
  getChannels,
  mixToStereo,
  sliceChannels,
} from '@/rules/own/samples';
import { clampTrim } from '@/rules/own/trim';
import type { Gap } from '@/types/sound';
import { type Frames, SAMPLE_RATE, type Seconds } from '@/types/units';
import type { UserSound } from '@/types/userSound';

import { decodeOwnFile } from '../decodeOwnFile';
import { soonest } from '../soonest';
import { alreadyLoaded } from './backlog';
import { createStreamVoice } from './streamVoice';
import { createTakesVoice } from './takesVoice';
import type { Voice } from './voice';

type TimeListener = (time: Seconds) => void;

/** Loads the trimmed range of `sound`: looped if `spacing` is null, otherwise Spaced. */
type OwnVoiceLoader = (
  sound: UserSound,
  spacing: Gap | null,
  onPosition?: TimeListener,
) => Promise<Voice>;

function createLoopVoice(samples: Samples, onElapsed: TimeListener): Voice {
  // Emptied at the start, to release the buffer: the native source node holds its own copy.
  const pendingBuffers = [samples];
  const durationSec = samples.length / SAMPLE_RATE;
  return (stage, outlet) => {
    const startTime = soonest(stage.graph);
    const source = stage.loop(pendingBuffers.splice(0)[0], outlet.node, startTime, 0);
    return {
      advance: () => onElapsed(Math.max(0, stage.graph.currentTime - startTime) % durationSec),
      dispose: source.dispose,
    };
  };
}

export function createOwnVoiceLoader(decoder: AudioDecoder, chance: Chance): OwnVoiceLoader {
  function createStereoSamples(channels: Channels, length: Frames): Samples {
    const samples = decoder.createSamples(length);
    mixToStereo(channels, getChannels(samples));
    return samples;
  }

  function createSpacedVoice(channels: Channels, gap: Gap): Voice {
    fadeEdges(channels);
    const take = createStereoSamples(channels, channels[0].length);
    const durations = [take.length / SAMPLE_RATE];
    const deliveries = [alreadyLoaded(take)];
    return createTakesVoice(
      { deliveries, sampleRate: SAMPLE_RATE, durations, gap, first: 0, delaySec: 0 },
      chance.fraction,
    );
  }

  function createContinuousVoice(channels: Channels, onElapsed: TimeListener): Voice {
    const loopPoint = findLoopPoint(channels);
    crossfadeLoop(channels, loopPoint);
    return createLoopVoice(createStereoSamples(channels, loopPoint.length), onElapsed);
  }

  return async (sound, spacing, onPosition) => {
    const { id, localPath, durationSec } = sound;
    if (localPath === null) throw new Error(`localPath is null for user sound ${id}`);
    const onElapsed: TimeListener = (elapsedSec) => onPosition?.(sound.trimStartSec + elapsedSec);
    if (isStreamed(durationSec)) {
      const trim = clampTrim(sound, durationSec);
      return createStreamVoice({ localPath, ...trim, spacing, onElapsed }, chance);
    }

    const channels = await decodeOwnFile(decoder, localPath);
    const { trimStartSec, trimEndSec } = clampTrim(sound, channels[0].length / SAMPLE_RATE);
    const trimmed = sliceChannels(channels, countFrames(trimStartSec), countFrames(trimEndSec));
    if (spacing) return createSpacedVoice(trimmed, spacing);
    return createContinuousVoice(trimmed, onElapsed);
  };
}
