import { CATALOGUE } from '@/data/catalogue';
import { SAMPLE_RATE } from '@/types/units';

const CLIPS = CATALOGUE.flatMap(({ bed, takes }) => [
  ...Object.values(bed ?? {}),
  ...(takes?.clips ?? []),
]);
const FRAMES_BY_PATH = new Map(CLIPS.map(({ assetPath, frames }) => [assetPath, frames]));

export const countDecodedFrames = (assetPath, sampleRate) =>
  Math.ceil((FRAMES_BY_PATH.get(assetPath) * sampleRate) / SAMPLE_RATE);

const ignore = () => {};
const param = () => ({
  setValueAtTime: ignore,
  linearRampToValueAtTime: ignore,
  cancelScheduledValues: ignore,
});
const node = () => ({
  connect: ignore,
  disconnect: ignore,
  gain: param(),
  pan: param(),
  frequency: param(),
});

/** An output that makes no samples, and knows which sounds an open stage is playing. */
export function createTestOutput() {
  const stages = new Set();
  const ownPaths = [];
  /** Fills the buffer with its 1-based index in `ownPaths`, which identifies copies of it. */
  function createOwnSamples(localPath) {
    const samples = output.createSamples(output.ownDurationSec * SAMPLE_RATE);
    samples.getChannelData(0).fill(ownPaths.push(localPath));
    return samples;
  }

  const output = {
    stages,
    /** Awaited by each decode, to make it slow or make it fail. */
    beforeDecode: async (_file) => {},

    async decode(file, sampleRate = SAMPLE_RATE) {
      await output.beforeDecode(file);
      if (file.localPath) return createOwnSamples(file.localPath);
      const sound = file.assetPath.split('/')[0];
      return { sound, length: countDecodedFrames(file.assetPath, sampleRate) };
    },

    /** The duration of every user file. */
    ownDurationSec: 2,
    readDuration: async () => output.ownDurationSec,
    createSamples(length) {
      const channel = new Float32Array(length);
      return {
        length,
        numberOfChannels: 1,
        getChannelData: () => channel,
        get sound() {
          return ownPaths[channel[length >> 1] - 1];
        },
      };
    },

    open(listener) {
      const sources = new Set();
      const createSource = (sound) => {
        const source = {
          sound,
          add: (samples) => void (source.sound = samples.sound),
          dispose: () => void sources.delete(source),
        };
        sources.add(source);
        return source;
      };
      const stage = {
        listener,
        sources,
        graph: {
          currentTime: 0,
          destination: node(),
          createGain: node,
          createStereoPanner: node,
          createBiquadFilter: node,
          createWaveShaper: node,
        },
        lookaheadSec: 5,
        loop: (samples) => createSource(samples.sound),
        createLane: () => createSource(null),
        openStream({ localPath, onReady }) {
          const source = createSource(null);
          Promise.resolve().then(onReady);
          return {
            ...source,
            startPlayback: () => (source.sound = localPath),
            resetPlayback: () => (source.sound = null),
          };
        },
        close: async () => void stages.delete(stage),
      };
      stages.add(stage);
      return stage;
    },

    /** The playing sounds, sorted: the ID of a bundled sound, or the `localPath` of a user sound. */
    heard() {
      const sounds = [...stages].flatMap(({ sources }) => [...sources].map(({ sound }) => sound));
      return [...new Set(sounds.filter(Boolean))].sort();
    },
    advance(seconds) {
      for (const { graph, listener } of [...stages]) {
        graph.currentTime += seconds;
        listener.onBeat();
      }
    },
    kill: () => stages.clear(),
  };
  return output;
}
