import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import type { Category, Clip, SoundFiles } from '@/types/sound';

import { asDecoded, type EncodedClip, type EncodedSound } from './encode';
import { renderAtMeanPace } from './perform';
import { bandLevels } from './spectrum';

/** Replaces the audio files of sound `id`, and returns their manifest. */
export async function writeAudio(
  directory: string,
  id: string,
  sound: EncodedSound,
): Promise<SoundFiles> {
  await rm(path.join(directory, id), { recursive: true, force: true });
  await mkdir(path.join(directory, id));

  async function writeClip(name: string, { file, decoded }: EncodedClip): Promise<Clip> {
    const assetPath = `${id}/${name}.ogg`;
    await writeFile(path.join(directory, assetPath), file);
    return { assetPath, frames: decoded[0].length };
  }
  const writeTakes = (clips: EncodedClip[]): Promise<Clip[]> =>
    Promise.all(clips.map((clip, index) => writeClip(`take-${index + 1}`, clip)));

  const { bed, takes } = sound;
  return {
    bed: bed
      ? { loop: await writeClip('bed', bed.loop), opening: await writeClip('opening', bed.opening) }
      : null,
    takes: takes ? { ...takes, clips: await writeTakes(takes.clips) } : null,
    spectrum: bandLevels(renderAtMeanPace(asDecoded(sound))).map((level) =>
      Number(level.toFixed(1)),
    ),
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
