import type { Sound, SoundFiles } from '@/types/sound';
import { SAMPLE_RATE } from '@/types/units';

const MAX_TOTAL_FILE_BYTES = 40_000_000;
const MAX_DECODED_BYTES = 24_000_000;
/** Two channels of 32-bit samples. */
const BYTES_PER_FRAME = 8;

export function listClips({ bed, takes }: SoundFiles) {
  return [...(bed ? [bed.loop, bed.opening] : []), ...(takes?.clips ?? [])];
}

/** Reports each of `filePaths` that no sound lists, and each listed clip that has no file. */
export function findFileMismatches(sounds: Sound[], filePaths: string[]) {
  const listedPaths = sounds.flatMap(listClips).map((clip) => clip.assetPath);
  return [
    ...filePaths.filter((path) => !listedPaths.includes(path)).map((path) => `orphan: ${path}`),
    ...listedPaths.filter((path) => !filePaths.includes(path)).map((path) => `missing: ${path}`),
  ];
}

/** Reports each clip whose listed frame count differs from that of its decoded file. */
export function findFrameCountMismatches(sound: Sound, decodedByPath) {
  return listClips(sound)
    .filter(({ assetPath, frames }) => decodedByPath.get(assetPath)[0].length !== frames)
    .map((clip) => clip.assetPath);
}

/** Beds of equal length stay aligned in a mix, which then repeats as a whole. */
export function findEqualLengthBeds(sounds: Sound[]) {
  const frameCounts = sounds.map(({ bed }) => bed?.loop.frames);
  return sounds
    .filter(({ bed }) => bed && frameCounts.filter((count) => count === bed.loop.frames).length > 1)
    .map((sound) => sound.id);
}

function countDecodedBytes({ bed, takes }: SoundFiles) {
  const bedFrames = bed ? bed.loop.frames + bed.opening.frames : 0;
  const takeFrames =
    takes?.clips.map((clip) => (clip.frames * takes.decodeRate) / SAMPLE_RATE) ?? [];
  return BYTES_PER_FRAME * takeFrames.reduce((sum, frames) => sum + frames, bedFrames);
}

export function findSoundsOverMemoryBudget(sounds: Sound[]) {
  return sounds
    .filter((sound) => countDecodedBytes(sound) > MAX_DECODED_BYTES)
    .map((sound) => sound.id);
}

export function countBytesOverFileBudget(fileSizes: number[]) {
  return Math.max(0, fileSizes.reduce((sum, size) => sum + size, 0) - MAX_TOTAL_FILE_BYTES);
}
