import { SOUND_FILES } from '@/data/soundFiles';
import { rms } from '@/test/support/samples';
import { readClip } from '@/tools/sounds/bounce/decodeClip';
import { masterRecipe } from '@/tools/sounds/pipeline/master';
import { encodeVorbis } from '@/tools/sounds/pipeline/vorbis';
import { RECIPES } from '@/tools/sounds/recipes';

const SOUND_ID = 'gutter-drips';

/** The recipe's id is its random seed. */
function renderFirstTake(seed) {
  const { takes } = RECIPES.rain.find(({ id }) => id === SOUND_ID);
  return masterRecipe({ id: seed, takes: { ...takes, count: 1 } }).takes.clips[0];
}

function measureCorrelation(first, second) {
  const dotProduct = first.reduce((sum, sample, frame) => sum + sample * (second[frame] ?? 0), 0);
  return dotProduct / (rms(first) * rms(second) * Math.sqrt(first.length * second.length));
}

async function correlateWithCommittedTake(seed) {
  const [committed] = await readClip(SOUND_FILES[SOUND_ID].takes.clips[0]);
  return measureCorrelation(committed, renderFirstTake(seed)[0]);
}

test('two renders of a recipe encode to identical bytes', async () => {
  const first = await encodeVorbis(renderFirstTake(SOUND_ID));
  const second = await encodeVorbis(renderFirstTake(SOUND_ID));
  expect(first.equals(second)).toBe(true);
});

test('a render matches the committed file, apart from codec noise', async () => {
  expect(await correlateWithCommittedTake(SOUND_ID)).toBeGreaterThan(0.95);
});

test('a render with another seed does not match the committed file', async () => {
  expect(await correlateWithCommittedTake('another-seed')).toBeLessThan(0.5);
});
