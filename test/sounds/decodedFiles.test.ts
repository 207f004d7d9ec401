import { CATALOGUE } from '@/data/catalogue';
import { readClip } from '@/tools/sounds/bounce/decodeClip';
import { chooseDecodeRate } from '@/tools/sounds/pipeline/decodeRate';
import { findBrokenLimits } from '@/tools/sounds/pipeline/limits';
import { renderAtMeanPace } from '@/tools/sounds/pipeline/perform';
import { BAND_CENTERS, bandLevels } from '@/tools/sounds/pipeline/spectrum';

import { findFrameCountMismatches, listClips } from './catalogueChecks';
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

describe.each(CATALOGUE)('$id', (sound) => {
  const { bed, takes } = sound;
  const decodedByPath = new Map();
  const getSamples = (clip) => decodedByPath.get(clip.assetPath);
  let audio;
  let performance;

  beforeAll(async () => {
    for (const clip of listClips(sound)) decodedByPath.set(clip.assetPath, await readClip(clip));
    audio = {
      bed: bed && getSamples(bed.loop),
      takes: takes && { ...takes, clips: takes.clips.map(getSamples) },
    };
    performance = renderAtMeanPace(audio);
  });

  // Jest retains each describe block's closure, and all 48 would hold about 2 GB.
  afterAll(() => {
    decodedByPath.clear();
    audio = undefined;
    performance = undefined;
  });

  test('decodes to the listed frame counts', () => {
    expect(findFrameCountMismatches(sound, decodedByPath)).toEqual([]);
  });

  test('is within the limits on duration, take count and peak', () => {
    expect(findBrokenLimits(audio)).toEqual([]);
  });

  test('is within the loudness window', () => {
    expect(findLoudnessFaults(performance)).toEqual([]);
  });

  test('has stereo width that survives a mono downmix', () => {
    expect(findStereoFaults(performance)).toEqual([]);
  });

  test('has no DC offset', () => {
    expect(dcFaults(performance)).toEqual([]);
  });

  if (bed) {
    test('loops with no level dip or sample jump', () => {
      expect(findSeamFaults(audio.bed)).toEqual([]);
    });

    test('has no landmark in its bed', () => {
      expect(landmarkFaults(audio.bed)).toEqual([]);
    });

    test('has an opening equal to the start of its bed', () => {
      expect(openingFaults(getSamples(bed.opening), audio.bed)).toEqual([]);
    });
  }

  if (takes) {
    test('has takes that start and end in silence', () => {
      expect(audio.takes.clips.flatMap(takeFaults)).toEqual([]);
    });

    test('lists the lowest sample rate that reproduces its takes', () => {
      expect(takes.decodeRate).toBe(chooseDecodeRate(audio.takes.clips));
    });
  }
});

const readBed = (soundId) => readClip(CATALOGUE.find(({ id }) => id === soundId).bed.loop);

test.each([
  ['white-noise', 0],
  ['pink-noise', -3],
  ['brown-noise', -6],
])('%s has a slope of %d dB per octave', async (id, dbPerOctave) => {
  expect(slopeFaults(await readBed(id), dbPerOctave)).toEqual([]);
});

test('green-noise is loudest in the 500 Hz band', async () => {
  const levels = bandLevels(await readBed('green-noise'));
  expect(BAND_CENTERS[levels.indexOf(Math.max(...levels))]).toBe(500);
});
