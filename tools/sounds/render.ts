import { CATEGORIES, type Category } from '@/types/sound';

import { SOUNDS_DIRECTORY } from './paths';
import { asDecoded, encodeSound } from './pipeline/encode';
import { findBrokenLimits } from './pipeline/limits';
import { masterRecipe } from './pipeline/master';
import { writeAudio, writeEntry } from './pipeline/publish';
import type { Recipe } from './recipe';
import { RECIPES } from './recipes';

function refuse(reason: string): void {
  console.error(reason);
  process.exitCode = 1;
}

async function renderSound(category: Category, recipe: Recipe): Promise<void> {
  const sound = await encodeSound(masterRecipe(recipe), recipe.quality);
  const faults = findBrokenLimits(asDecoded(sound));
  if (faults.length > 0) return refuse(`${recipe.id} was not written. ${faults.join(' ')}`);
  const files = await writeAudio(SOUNDS_DIRECTORY, recipe.id, sound);
  await writeEntry(SOUNDS_DIRECTORY, category, recipe.id, files);
  console.log(`Wrote ${recipe.id}`);
}

/** Renders the sounds with these ids into `assets/sounds/`, or all of them if none is given. */
async function renderSounds(ids: string[]): Promise<void> {
  const known = Object.values(RECIPES).flatMap((recipes) => recipes.map(({ id }) => id));
  const unknown = ids.filter((id) => !known.includes(id));
  if (unknown.length > 0)
    return refuse(`No recipe for ${unknown.join(', ')}. Choose from: ${known.join(', ')}.`);
  for (const category of CATEGORIES) {
    for (const recipe of RECIPES[category]) {
      if (ids.length === 0 || ids.includes(recipe.id)) await renderSound(category, recipe);
    }
  }
}

void renderSounds(process.argv.slice(2));
