import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CATALOGUE } from '@/data/catalogue';
import { encodeWavHeader, encodeWavSamples } from '@/rules/own/wav';
import { SAMPLE_RATE } from '@/types/units';

import { bounceSound } from './bounce/bounceSound';

async function main([outputDirectory, durationArgument = '60']: string[]): Promise<void> {
  const seconds = Number(durationArgument);
  if (!outputDirectory || !(seconds > 0)) {
    console.error('Usage: npm run sounds:bounce -- DIRECTORY [SECONDS]');
    process.exit(2);
  }
  await mkdir(outputDirectory, { recursive: true });
  for (const sound of CATALOGUE) {
    const channels = await bounceSound(sound, seconds);
    const format = { channelCount: 2, sampleRate: SAMPLE_RATE, frameCount: channels[0].length };
    const filePath = path.join(outputDirectory, `${sound.id}.wav`);
    await writeFile(filePath, [encodeWavHeader(format), encodeWavSamples(channels)]);
    console.log(filePath);
  }
}

void main(process.argv.slice(2));
