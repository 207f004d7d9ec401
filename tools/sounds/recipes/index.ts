import type { Category } from '@/types/sound';

import type { Recipe } from '../recipe';
import { fanRecipes } from './fan';
import { fireRecipes } from './fire';
import { forestRecipes } from './forest';
import { nightRecipes } from './night';
import { noiseRecipes } from './noise';
import { rainRecipes } from './rain';
import { thunderRecipes } from './thunder';
import { waterRecipes } from './water';

export const RECIPES: Record<Category, Recipe[]> = {
  rain: rainRecipes,
  thunder: thunderRecipes,
  fire: fireRecipes,
  water: waterRecipes,
  forest: forestRecipes,
  night: nightRecipes,
  fan: fanRecipes,
  noise: noiseRecipes,
};
