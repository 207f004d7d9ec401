import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import type { Category, Clip, SoundFiles } from '@/types/sound';

import { eachChannel, toFrames, type Stereo } from '../kit/signal';
import type { Recipe } from '../recipe';
import { atMeanPace, type SoundAudio } from './perform';
import { bandLevels } from './spectrum';
import { encodeVorbis } from './vorbis';

const OPENING_SEC = 4;

const openingOf = (bed: Stereo): Stereo =>
  eachChannel(bed, (channel) => channel.subarray(0, toFrames(OPENING_SEC)));

/** Replaces a sound's folder of audio files, and describes what it wrote. */
export async function writeAudio(
  folder: string,
  { id, quality }: Recipe,
  audio: SoundAudio,
): Promise<SoundFiles> {
  await rm(path.join(folder, id), { recursive: true, force: true });
  await mkdir(path.join(folder, id));

  async function write(name: string, sound: Stereo): Promise<Clip> {
    const assetPath = `${id}/${name}.ogg`;
    await writeFile(path.join(folder, assetPath), await encodeVorbis(sound, quality));
    return { assetPath, frames: sound[0].length };
  }
  const writeTakes = (clips: Stereo[]): Promise<Clip[]> =>
    Promise.all(clips.map((clip, index) => write(`take-${index + 1}`, clip)));

  const { bed, takes } = audio;
  return {
    bed: bed
      ? { loop: await write('bed', bed), opening: await write('opening', openingOf(bed)) }
      : null,
    takes: takes ? { clips: await writeTakes(takes.clips), gap: takes.gap } : null,
    spectrum: bandLevels(atMeanPace(audio)).map((level) => Number(level.toFixed(1))),
  };
}

/** Puts a sound's entry in its category's index, which stays in order of id. */
export async function writeEntry(
  folder: string,
  category: Category,
  id: string,
  files: SoundFiles,
): Promise<void> {
  const filepath = path.join(folder, `${category}.json`);
  const entries = Object.entries({ ...JSON.parse(await readFile(filepath, 'utf8')), [id]: files });
  const index = Object.fromEntries(entries.sort(([a], [b]) => a.localeCompare(b, 'en')));
  const style = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(JSON.stringify(index), style));
}
