import type { Gap } from '@/types/sound';
import type { Hertz, Seconds } from '@/types/units';

import { eachChannel, toFrames, type Stereo } from '../kit/signal';
import { chooseDecodeRate } from './decodeRate';
import { amplify, gainToTarget } from './gain';
import { jumpsAtSeam, turnLoop } from './loop';
import type { SoundAudio } from './perform';
import { decodeVorbis, encodeVorbis } from './vorbis';

/** A file's bytes, and the samples that a player will get from them. */
export interface EncodedClip {
  file: Buffer;
  decoded: Stereo;
}

export interface EncodedSound {
  bed?: { loop: EncodedClip; opening: EncodedClip };
  takes?: { clips: EncodedClip[]; gap: Gap; decodeRate: Hertz };
}

const OPENING_SEC: Seconds = 4;
const SEAM_TRIES = 100;
const SEAM_STEP_SEC: Seconds = 0.003;

async function encodeClip(sound: Stereo, quality?: number): Promise<EncodedClip> {
  const file = await encodeVorbis(sound, quality);
  return { file, decoded: await decodeVorbis(file) };
}

async function encodeBed(loop: Stereo, quality?: number): Promise<Required<EncodedSound>['bed']> {
  const opening = eachChannel(loop, (channel) => channel.subarray(0, toFrames(OPENING_SEC)));
  return { loop: await encodeClip(loop, quality), opening: await encodeClip(opening, quality) };
}

/** The codec errs differently at a file's two ends, so the loop is turned until they meet. */
async function encodeSeamless(loop: Stereo, quality?: number): Promise<EncodedSound['bed']> {
  for (let turn = 0; turn < SEAM_TRIES; turn++) {
    const bed = await encodeBed(turnLoop(loop, turn * SEAM_STEP_SEC), quality);
    if (!jumpsAtSeam(bed.loop.decoded)) return bed;
  }
  throw new Error('The encoded bed clicks at its seam. Give it more treble or a higher quality.');
}

async function encodeTakes(
  { takes }: SoundAudio,
  quality?: number,
): Promise<EncodedSound['takes']> {
  if (!takes) return undefined;
  const clips = await Promise.all(takes.clips.map((clip) => encodeClip(clip, quality)));
  return { clips, gap: takes.gap, decodeRate: chooseDecodeRate(clips.map((clip) => clip.decoded)) };
}

/** The samples that a player will get from a sound's files. */
export function asDecoded({ bed, takes }: EncodedSound): SoundAudio {
  return {
    bed: bed?.loop.decoded,
    takes: takes && { ...takes, clips: takes.clips.map((clip) => clip.decoded) },
  };
}

/** Encodes a sound twice: the first pass shows how much loudness the codec takes from it. */
export async function encodeSound(audio: SoundAudio, quality?: number): Promise<EncodedSound> {
  const trial = {
    bed: audio.bed && (await encodeBed(audio.bed, quality)),
    takes: await encodeTakes(audio, quality),
  };
  const restored = amplify(audio, gainToTarget(asDecoded(trial)));
  return {
    bed: restored.bed && (await encodeSeamless(restored.bed, quality)),
    takes: await encodeTakes(restored, quality),
  };
}
