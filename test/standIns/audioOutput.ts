import { CATALOGUE } from '@/data/catalogue';
import { SAMPLE_RATE } from '@/types/units';

const CLIPS = CATALOGUE.flatMap(({ bed, takes }) => [
  ...Object.values(bed ?? {}),
  ...(takes?.clips ?? []),
]);
export const FRAMES_BY_PATH = new Map(CLIPS.map(({ assetPath, frames }) => [assetPath, frames]));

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
  const output = {
    stages,
    /** Awaited by each decode, to make it slow or make it fail. */
    beforeDecode: async (_file) => {},

    async decode(file) {
      await output.beforeDecode(file);
      const sound = file.assetPath.split('/')[0];
      return { sound, length: FRAMES_BY_PATH.get(file.assetPath) ?? SAMPLE_RATE };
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
        close: async () => void stages.delete(stage),
      };
      stages.add(stage);
      return stage;
    },

    /** The ids of the sounds that can be heard, sorted. */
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
