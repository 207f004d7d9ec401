import { fadeEnds, modulate } from '@/tools/sounds/kit/curves';
import { addMode } from '@/tools/sounds/kit/modes';
import { diffuseNoise, spectrumThrough } from '@/tools/sounds/kit/noise';
import { Random } from '@/tools/sounds/kit/random';
import { eachChannel, fromDb, scale, scaleStereo } from '@/tools/sounds/kit/signal';
import { gainToTarget } from '@/tools/sounds/pipeline/gain';
import { findBrokenLimits } from '@/tools/sounds/pipeline/limits';
import { masterRecipe } from '@/tools/sounds/pipeline/master';
import { during } from '@/test/support/samples';
import { SAMPLE_RATE } from '@/types/units';

import {
  dcFaults,
  landmarkFaults,
  findLoudnessFaults,
  openingFaults,
  findSeamFaults,
  slopeFaults,
  findStereoFaults,
  takeFaults,
} from './checks';

// Each check accepts a valid sound, and rejects the same sound with one injected fault.

const LOOP_SEC = 31;
const GAP = { minSec: 1, maxSec: 2 };

const renderNoise = (seconds, dbPerOctave) =>
  diffuseNoise(new Random('noise'), seconds, (hz) => dbPerOctave * Math.log2(Math.max(30, hz)));
const sliceSound = (sound, fromSec, toSec) =>
  eachChannel(sound, (channel) => during(channel, fromSec, toSec));
const applyGain = (sound, getGain) => eachChannel(sound, (channel) => modulate(channel, getGain));
const expectFault = (faults, text) => expect(faults).toContainEqual(expect.stringContaining(text));

const { bed } = masterRecipe({
  id: 'valid',
  bed: { seconds: LOOP_SEC, render: (_random, seconds) => renderNoise(seconds, -6) },
});
const excerpt = sliceSound(bed, 0, 4);
const take = eachChannel(excerpt, (channel) => fadeEnds(channel, 0.01, 0.5));

describe('the seam check', () => {
  test('accepts a closed loop', () => {
    expect(findSeamFaults(bed)).toEqual([]);
  });

  test('detects 70 ms of silence', () => {
    const faulty = applyGain(bed, (time) => (time < 0.035 || time > LOOP_SEC - 0.035 ? 0 : 1));
    expectFault(findSeamFaults(faulty), 'dip of 0.02 s');
  });

  test('detects 70 ms of silence after the seam only', () => {
    const faulty = eachChannel(
      applyGain(bed, (time) => (time < 0.07 ? 0 : 1)),
      (channel) => fadeEnds(channel, 0, 0.001),
    );
    expectFault(findSeamFaults(faulty), 'dip of 0.02 s');
  });

  test('detects a fade out and in', () => {
    const faulty = eachChannel(bed, (channel) => fadeEnds(channel, 0.5, 0.5));
    expectFault(findSeamFaults(faulty), 'dip of 1 s');
  });

  test('detects a sample jump', () => {
    const faulty = eachChannel(bed, (channel) =>
      channel.map((sample, frame) => sample + (0.1 * frame) / channel.length),
    );
    expectFault(findSeamFaults(faulty), 'jump');
  });
});

describe('the landmark check', () => {
  const changeLevel = (gainDb) =>
    applyGain(bed, (time) => (time > 10 && time < 13 ? fromDb(gainDb) : 1));

  test('accepts a steady bed', () => {
    expect(landmarkFaults(bed)).toEqual([]);
  });

  test('detects a single ping', () => {
    const faulty = eachChannel(bed, (channel) => channel.slice());
    addMode(faulty[0], { hz: 2500, decaySec: 0.3, gain: 0.4 }, 12);
    expectFault(landmarkFaults(faulty), 'event');
  });

  test('detects a single swell', () => {
    expectFault(landmarkFaults(changeLevel(6)), 'swell');
  });

  test('detects a single lull', () => {
    expectFault(landmarkFaults(changeLevel(-7)), 'lull');
  });
});

describe('the opening check', () => {
  test('accepts the start of the bed', () => {
    expect(openingFaults(excerpt, bed)).toEqual([]);
  });

  test('detects an offset of one frame', () => {
    expectFault(openingFaults(sliceSound(bed, 1 / SAMPLE_RATE, 4), bed), 'opening differs');
  });
});

describe('the take check', () => {
  test('accepts a take with faded ends', () => {
    expect(takeFaults(take)).toEqual([]);
  });

  test('detects a truncated onset', () => {
    expectFault(takeFaults(sliceSound(take, 1, 4)), 'first sample');
  });

  test('detects a truncated tail', () => {
    expectFault(takeFaults(sliceSound(take, 0, 3.8)), 'last samples');
  });
});

describe('the loudness check', () => {
  test('accepts the target loudness', () => {
    expect(findLoudnessFaults(excerpt)).toEqual([]);
  });

  test.each([2.5, -2.5])('detects an error of %d LU', (gainDb) => {
    expectFault(
      findLoudnessFaults(scaleStereo(excerpt, fromDb(gainDb))),
      'deviation from -25 LUFS',
    );
  });

  test('detects silence', () => {
    expectFault(findLoudnessFaults(scaleStereo(excerpt, 0)), 'deviation from -25 LUFS');
  });

  test('detects a rumble that a phone speaker cannot reproduce', () => {
    const rumble = renderNoise(4, -15);
    const faulty = scaleStereo(rumble, gainToTarget({ bed: rumble }));
    expectFault(findLoudnessFaults(faulty), 'phone speaker');
  });
});

describe('the stereo check', () => {
  const [left, right] = excerpt;

  test('accepts partly correlated channels', () => {
    expect(findStereoFaults(excerpt)).toEqual([]);
  });

  test('detects identical channels', () => {
    expectFault(findStereoFaults([left, left]), 'narrow');
  });

  test('detects channels of opposite polarity', () => {
    expectFault(findStereoFaults([left, scale(left, -1)]), 'cancels in mono');
  });

  test('detects a channel imbalance of 6 dB', () => {
    expectFault(findStereoFaults([left, scale(right, 0.5)]), 'imbalance');
  });
});

describe('the DC check', () => {
  test('accepts a mastered bed', () => {
    expect(dcFaults(bed)).toEqual([]);
  });

  test('detects an offset of -60 dBFS', () => {
    const faulty = eachChannel(bed, (channel) => channel.map((sample) => sample + 0.001));
    expectFault(dcFaults(faulty), 'DC');
  });
});

describe('the slope check', () => {
  test('accepts the exact slope', () => {
    expect(slopeFaults(renderNoise(10, -3), -3)).toEqual([]);
  });

  test('detects an error of 0.4 dB per octave', () => {
    expectFault(slopeFaults(renderNoise(10, -3.4), -3), 'slope is off');
  });

  test('detects a 4 dB resonance', () => {
    const spectrum = spectrumThrough([
      [350, 0],
      [700, 4],
      [1400, 0],
    ]);
    expectFault(slopeFaults(diffuseNoise(new Random('noise'), 10, spectrum), 0), 'ripple');
  });
});

describe('the limits check', () => {
  test('accepts a 31 s bed with three takes', () => {
    expect(findBrokenLimits({ bed, takes: { clips: [take, take, take], gap: GAP } })).toEqual([]);
  });

  test('detects a bed under 31 s', () => {
    expectFault(findBrokenLimits({ bed: sliceSound(bed, 0, 30.9) }), 'under 31 s');
  });

  test('detects a pool of two takes', () => {
    expectFault(findBrokenLimits({ takes: { clips: [take, take], gap: GAP } }), 'under 3 takes');
  });

  test('detects a take over 30 s', () => {
    expectFault(findBrokenLimits({ takes: { clips: [bed, take, take], gap: GAP } }), 'over 30 s');
  });

  test('detects a total duration over 58 s', () => {
    const clips = new Array(7).fill(take);
    expectFault(findBrokenLimits({ bed, takes: { clips, gap: GAP } }), 'over 58');
  });

  test('detects a peak over -3 dBTP', () => {
    expectFault(findBrokenLimits({ bed: scaleStereo(bed, 4) }), 'peaks at');
  });
});
