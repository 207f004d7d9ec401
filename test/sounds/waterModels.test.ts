import { addBubble } from '@/tools/sounds/kit/bubble';
import { Random } from '@/tools/sounds/kit/random';
import { durationOf, rms, silence, toDb, toFrames, type Mono } from '@/tools/sounds/kit/signal';
import { createBubbleSource, FOAM_BUBBLES } from '@/tools/sounds/models/water/bubbles';
import { renderWave, type Wave } from '@/tools/sounds/models/water/wave';

const FOAM = createBubbleSource({ ...FOAM_BUBBLES, burstsPerSec: 6000 });
const LEFT_TO_RIGHT_WAVE: Wave = {
  stages: { foam: { timesSec: [0, 0.1, 0.6], levelDb: 0, source: FOAM } },
  height: 1,
  directions: [-1, 1],
  peelSec: 0.3,
};

function sliceSeconds(signal: Mono, startSec: number, endSec: number) {
  return signal.subarray(toFrames(startSec), toFrames(endSec));
}

function estimateFrequencyHz(signal: Mono) {
  const crossingCount = signal.filter((sample, index) => sample * signal[index - 1] < 0).length;
  return crossingCount / 2 / durationOf(signal);
}

function renderBubble(radiusMm: number, rise: number) {
  const output = silence(0.1);
  addBubble(output, { radiusMm, rise, gain: 1 });
  return output;
}

function measureFoamLevelDb(power: number) {
  const flow = { durationSec: 1, getPower: () => power, getSizeScale: () => 1 };
  return toDb(rms(FOAM(new Random('foam'), flow)));
}

describe('addBubble', () => {
  it.each([
    [1, 3260],
    [2, 1630],
  ])('resonates a radius of %d mm at %d Hz', (radiusMm, expectedHz) => {
    const bubble = sliceSeconds(renderBubble(radiusMm, 0), 0, 0.015);

    expect(estimateFrequencyHz(bubble) / expectedHz).toBeCloseTo(1, 1);
  });

  it('raises the frequency during the decay when rise is positive', () => {
    const bubble = renderBubble(2, 0.2);

    const startHz = estimateFrequencyHz(sliceSeconds(bubble, 0, 0.01));
    const endHz = estimateFrequencyHz(sliceSeconds(bubble, 0.02, 0.03));

    expect(endHz / startHz).toBeGreaterThan(1.15);
  });
});

describe('createBubbleSource', () => {
  it('is 10 dB quieter at a tenth of the power', () => {
    const differenceDb = measureFoamLevelDb(1) - measureFoamLevelDb(0.1);

    expect(Math.abs(differenceDb - 10)).toBeLessThan(1.5);
  });
});

describe('renderWave', () => {
  it('starts breaking at the first of its directions', () => {
    const wave = renderWave(new Random('wave'), LEFT_TO_RIGHT_WAVE);

    const [leftDb, rightDb] = wave.map((channel) => toDb(rms(sliceSeconds(channel, 0, 0.15))));

    expect(leftDb - rightDb).toBeGreaterThan(6);
  });

  it('lasts half as long at a quarter of the height', () => {
    const [left] = renderWave(new Random('wave'), {
      ...LEFT_TO_RIGHT_WAVE,
      height: 0.25,
      peelSec: 0,
    });

    expect(durationOf(left)).toBeCloseTo(0.3);
  });
});
