import { SimulatedParam } from './param';

export class SimulatedNode {
  constructor(context, kind, params = {}) {
    Object.assign(this, { context, kind, paramNames: Object.keys(params) });
    for (const [name, initial] of Object.entries(params))
      this[name] = new SimulatedParam(context, initial);
  }

  connect(target) {
    if (this.target) throw new Error('On a phone, a second connection would share one buffer');
    this.target = target;
    this.context.connected.add(this);
  }

  disconnect() {
    this.context.connected.delete(this);
  }
}

export class SimulatedSource extends SimulatedNode {
  start(when = 0, offset = 0) {
    const { buffer, loop, loopEnd, context } = this;
    const at = Math.max(when, context.currentTime);
    const until = loop ? Infinity : at + buffer.duration;
    this.play = { node: this, buffer, at, until, offset, loop, loopEnd };
    context.plays.push(this.play);
  }

  stop() {
    this.play.until = Math.min(this.play.until, this.context.currentTime);
  }
}

/**
 * An AudioContext on a clock that the test moves. It makes no samples as it runs, so a night takes
 * seconds, but notes all that it is told, for `renderStretch` to play through real Web Audio.
 */
export class SimulatedContext {
  static opened = [];

  currentTime = 0;
  state = 'running';
  closedAt = Infinity;
  maxQueuedEvents = Infinity;
  droppedEvents = 0;
  connected = new Set();
  /** Every buffer that was started: `{ node, buffer, at, until }`. */
  plays = [];
  destination = new SimulatedNode(this, 'destination');

  constructor() {
    SimulatedContext.opened.push(this);
  }

  createGain = () => new SimulatedNode(this, 'Gain', { gain: 1 });
  createStereoPanner = () => new SimulatedNode(this, 'StereoPanner', { pan: 0 });
  createBiquadFilter = () => new SimulatedNode(this, 'BiquadFilter', { frequency: 350, gain: 0 });
  createWaveShaper = () => new SimulatedNode(this, 'WaveShaper');
  createBufferSource = () => new SimulatedSource(this, 'BufferSource');

  async close() {
    this.state = 'closed';
    this.closedAt = this.currentTime;
  }

  run(seconds) {
    if (this.state === 'running') this.currentTime += seconds;
  }
}
