import { OfflineAudioContext } from 'node-web-audio-api';

import { SAMPLE_RATE } from '@/types/units';

/** What a simulated context sent to the speaker between two of its times, as `[left, right]`. */
export async function renderStretch(simulated, from, to) {
  const real = new OfflineAudioContext(2, Math.round((to - from) * SAMPLE_RATE), SAMPLE_RATE);
  const built = new Map([[simulated.destination, real.destination]]);

  function build(node) {
    if (built.has(node)) return built.get(node);
    const twin = real[`create${node.kind}`]();
    for (const setting of ['type', 'curve', 'channelCount', 'channelCountMode'])
      if (node[setting]) twin[setting] = node[setting];
    for (const name of node.paramNames) node[name].replayOn(twin[name], from);
    twin.connect(build(node.target));
    built.set(node, twin);
    return twin;
  }

  for (const { node, buffer, at, until, offset, loop, loopEnd } of simulated.plays) {
    const [start, stop] = [Math.max(at, from), Math.min(until, to, simulated.closedAt)];
    if (buffer.isSilence || start >= stop) continue;
    const source = Object.assign(real.createBufferSource(), {
      buffer,
      loop,
      loopEnd: loopEnd ?? 0,
    });
    source.connect(build(node.target));
    source.start(start - from, (offset + start - at) % buffer.duration);
    source.stop(stop - from);
  }

  const rendered = await real.startRendering();
  return [0, 1].map((side) => rendered.getChannelData(side).slice());
}
