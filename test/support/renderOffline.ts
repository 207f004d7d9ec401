import { openPhoneStage } from '@/platform/audio/phoneStage';
import { openWebStage } from '@/platform/audio/webStage';
import { renderStretch } from '@/test/doubles/audioContext/render';
import { SimulatedContext } from '@/test/doubles/audioContext/standard';
import { countDecodedFrames } from '@/test/standIns/audioOutput';
import { toAudioBuffer } from '@/tools/sounds/bounce/decodeClip';
import { SAMPLE_RATE } from '@/types/units';

import { launchPhone } from './phone';
import { aMix, UNLOCKED } from './records';

jest.mock('react-native-audio-api', () => jest.requireActual('@/test/doubles/audioContext/phone'));

const STAGES = { phone: openPhoneStage, browser: openWebStage };
export const PLATFORMS = Object.keys(STAGES);

/** A platform's real stage, over a simulated audio context. */
function createSimulatedOutput(platform, decode) {
  const intervals = new Set();
  SimulatedContext.opened = [];
  Object.assign(globalThis, {
    AudioContext: SimulatedContext,
    setInterval: (action) => intervals.add(action) && action,
    clearInterval: (action) => intervals.delete(action),
  });

  const output = {
    /** Seconds on the audio clock for each on the wall clock. */
    clockRate: 1,
    /** While set, the audio runs on and no beat reaches JavaScript. */
    isStalled: false,
    contexts: SimulatedContext.opened,
    context: () => output.contexts.at(-1),
    decode,
    open: (listener) =>
      STAGES[platform]({ ...listener, onBeat: () => output.isStalled || listener.onBeat() }),
    advance(seconds) {
      output.context()?.run(seconds * output.clockRate);
      for (const action of intervals) action();
    },
    /** The latest context's samples between two of its times, as `[left, right]`. */
    render: (from = 0, to = output.context().currentTime) =>
      renderStretch(output.context(), from, to),
  };
  return output;
}

/** The whole app, unlocked, on a platform's real scheduling. */
export async function launchOffline(platform, decode) {
  const phone = await launchPhone({ audioOutput: createSimulatedOutput(platform, decode) });
  phone.stores.entitlement.setState(UNLOCKED);
  phone.playLayers = (...layers) =>
    phone.services.playback.playMix(phone.tap(), aMix('Test', layers));
  return phone;
}

/** Returns a `decode` that fills each clip, at its real length, with `getSample(frame, channel)`. */
export function createSignalDecoder(getSample) {
  // A bed has millions of frames, so the tests that share a decoder also share its samples.
  const channelsByFrameCount = new Map();
  return async ({ assetPath }, sampleRate = SAMPLE_RATE) => {
    const frameCount = countDecodedFrames(assetPath, sampleRate);
    if (!channelsByFrameCount.has(frameCount)) {
      channelsByFrameCount.set(frameCount, generateChannels(frameCount, getSample));
    }
    return toAudioBuffer(channelsByFrameCount.get(frameCount), sampleRate);
  };
}

function generateChannels(frameCount, getSample) {
  return [0, 1].map((channel) => {
    const samples = new Float32Array(frameCount);
    for (let frame = 0; frame < frameCount; frame++) samples[frame] = getSample(frame, channel);
    return samples;
  });
}
