import { SAMPLE_RATE } from '@/types/units';

import { SimulatedContext, SimulatedNode, SimulatedSource } from './standard';

class PhoneSource extends SimulatedSource {
  set buffer(buffer) {
    this.copy = buffer;
    this.loopEnd = buffer?.duration;
  }

  get buffer() {
    return this.copy;
  }

  start(when, offset) {
    this.loopEnd =
      Math.min(Math.trunc(this.loopEnd * SAMPLE_RATE), this.buffer.length) / SAMPLE_RATE;
    super.start(when, offset);
  }
}

/** Plays its buffers back to back. It takes no times, and one that has run dry plays at once. */
class QueueSource extends SimulatedNode {
  queued = [];
  playbackRate = { value: 1 };

  start(_when, offset = -1) {
    if (offset < 0) throw new RangeError('offset must be a finite non-negative number');
    this.isStarted = true;
  }

  enqueueBuffer(buffer) {
    const now = this.context.currentTime;
    this.queued = this.queued.filter(({ until }) => until > now);
    const at = this.queued.at(-1)?.until ?? now;
    // The library ignores `buffer.sampleRate`.
    const duration = buffer.length / (SAMPLE_RATE * this.playbackRate.value);
    const play = { node: this, buffer, at, until: at + duration, offset: 0 };
    this.queued.push(play);
    if (this.isStarted && !buffer.isSilence) this.context.plays.push(play);
  }

  stop() {
    for (const play of this.queued) play.until = Math.min(play.until, this.context.currentTime);
  }

  clearBuffers() {
    this.queued = [];
  }
}

/** react-native-audio-api's AudioContext, with its limits and bad habits. */
export class AudioContext extends SimulatedContext {
  maxQueuedEvents = 64;

  createBufferSource = () => new PhoneSource(this, 'BufferSource');
  createMediaElementSource = (handle) => handle.createSourceNode();
  createBufferQueueSource = () => new QueueSource(this, 'Queue');
  createBuffer = (_channels, length) => ({
    length,
    duration: length / SAMPLE_RATE,
    isSilence: true,
  });

  async suspend() {
    this.state = 'suspended';
  }

  /** The library also does this unasked, after an interruption or when an output disconnects. */
  async resume() {
    if (this.state !== 'closed') this.state = 'running';
  }

  run(seconds) {
    const before = this.currentTime;
    super.run(seconds);
    for (const { onLoopEnded, play } of this.connected) {
      const laps = (time) => Math.floor((time - play.at) / play.loopEnd);
      if (onLoopEnded && laps(this.currentTime) > laps(before)) onLoopEnded();
    }
  }
}
