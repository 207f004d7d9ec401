import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { CATALOGUE } from '@/data/catalogue';
import { SAMPLE_RATE } from '@/types/units';

import { bounceSound } from './bounce/bounceSound';

async function main([folder, length = '60']: string[]): Promise<void> {
  const seconds = Number(length);
  if (!folder || !(seconds > 0)) {
    console.error('Usage: npm run sounds:bounce -- FOLDER [SECONDS]');
    process.exit(2);
  }
  await mkdir(folder, { recursive: true });
  for (const sound of CATALOGUE) {
    const wav = new WaveFile();
    wav.fromScratch(2, SAMPLE_RATE, '32f', await bounceSound(sound, seconds));
    const file = path.join(folder, `${sound.id}.wav`);
    await writeFile(file, wav.toBuffer());
    console.log(file);
  }
}

void main(process.argv.slice(2));
