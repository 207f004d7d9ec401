// Runs in the page before the app. It copies whatever any AudioContext sends to the speaker.
const RECORDER = `registerProcessor('recorder', class extends AudioWorkletProcessor {
  chunk = [new Float32Array(1024), new Float32Array(1024)];
  filled = 0;
  process([input]) {
    this.chunk.forEach((channel, index) =>
      channel.set(input[index] ?? input[0] ?? new Float32Array(128), this.filled));
    this.filled = (this.filled + 128) % 1024;
    if (this.filled === 0) this.port.postMessage({ at: Date.now(), channels: this.chunk });
    return true;
  }
});`;

const heard = { contexts: [], levels: [], onChunk: null };
window.heard = heard;

const rms = (samples) => Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);
const recorders = new WeakMap();
const { connect } = AudioNode.prototype;

async function makeRecorder(context) {
  const script = URL.createObjectURL(new Blob([RECORDER], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(script);
  if (context.state === 'closed') return null;
  const recorder = new AudioWorkletNode(context, 'recorder', { numberOfOutputs: 0 });
  recorder.port.onmessage = ({ data: { at, channels } }) => {
    heard.levels.push({ at, left: rms(channels[0]), right: rms(channels[1]) });
    heard.onChunk?.(channels);
  };
  return recorder;
}

window.AudioContext = class extends AudioContext {
  constructor(options) {
    super(options);
    heard.contexts.push(this);
    recorders.set(this, makeRecorder(this));
  }
};

AudioNode.prototype.connect = function (destination, ...rest) {
  if (destination instanceof AudioDestinationNode) {
    recorders.get(this.context)?.then((recorder) => recorder && connect.call(this, recorder));
  }
  return connect.call(this, destination, ...rest);
};
