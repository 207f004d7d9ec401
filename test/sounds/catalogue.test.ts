import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { CATALOGUE } from '@/data/catalogue';
import { SOUNDS_DIRECTORY } from '@/tools/sounds/paths';
import { CATEGORIES } from '@/types/sound';

import {
  countBytesOverFileBudget,
  findEqualLengthBeds,
  findFileMismatches,
  findFrameCountMismatches,
  findSoundsOverMemoryBudget,
} from './catalogueChecks';

const getFileStats = (filePath) => statSync(path.join(SOUNDS_DIRECTORY, filePath));

const INDEX_PATHS = CATEGORIES.map((category) => `${category}.json`);
const AUDIO_PATHS = readdirSync(SOUNDS_DIRECTORY, { recursive: true }).filter(
  (filePath) => getFileStats(filePath).isFile() && !INDEX_PATHS.includes(filePath),
);

describe('the catalogue', () => {
  test('has 48 sounds', () => {
    expect(new Set(CATALOGUE.map(({ id }) => id)).size).toBe(48);
  });

  test('lists exactly the audio files on disk', () => {
    expect(findFileMismatches(CATALOGUE, AUDIO_PATHS)).toEqual([]);
  });

  test('gives each short sound takes and no bed', () => {
    expect(CATALOGUE.filter(({ isShort, bed, takes }) => isShort && (bed || !takes))).toEqual([]);
  });

  test('gives each looping sound a bed', () => {
    expect(CATALOGUE.filter(({ isShort, bed }) => !isShort && !bed)).toEqual([]);
  });

  test('has no two beds of equal length', () => {
    expect(findEqualLengthBeds(CATALOGUE)).toEqual([]);
  });

  test('has at most 40 MB of audio files', () => {
    const fileSizes = AUDIO_PATHS.map((filePath) => getFileStats(filePath).size);
    expect(countBytesOverFileBudget(fileSizes)).toBe(0);
  });

  test('has no sound over 24 MB when decoded', () => {
    expect(findSoundsOverMemoryBudget(CATALOGUE)).toEqual([]);
  });
});

describe('in a faulty catalogue, the checks detect', () => {
  function createSound(id, loopFrames = 100) {
    const loop = { assetPath: `${id}/bed.ogg`, frames: loopFrames };
    const opening = { assetPath: `${id}/opening.ogg`, frames: 10 };
    return { id, bed: { loop, opening }, takes: null };
  }

  test('an orphan file', () => {
    const filePaths = ['a/bed.ogg', 'a/opening.ogg', 'a/take-1.ogg'];
    expect(findFileMismatches([createSound('a')], filePaths)).toEqual(['orphan: a/take-1.ogg']);
  });

  test('a missing file', () => {
    expect(findFileMismatches([createSound('a')], ['a/bed.ogg'])).toEqual([
      'missing: a/opening.ogg',
    ]);
  });

  test('a frame count that is off by one', () => {
    const decodedByPath = new Map([
      ['a/bed.ogg', [new Float32Array(101)]],
      ['a/opening.ogg', [new Float32Array(10)]],
    ]);
    expect(findFrameCountMismatches(createSound('a', 100), decodedByPath)).toEqual(['a/bed.ogg']);
  });

  test('two beds of equal length', () => {
    const sounds = [createSound('a', 100), createSound('b', 200), createSound('c', 100)];
    expect(findEqualLengthBeds(sounds)).toEqual(['a', 'c']);
  });

  test('files over the size budget', () => {
    expect(countBytesOverFileBudget([20_000_000, 20_000_001])).toBe(1);
  });

  test('a sound that its opening takes over the memory budget', () => {
    const sounds = [createSound('a', 2_999_990), createSound('b', 2_999_991)];
    expect(findSoundsOverMemoryBudget(sounds)).toEqual(['b']);
  });
});
