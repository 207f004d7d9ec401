import type { Recipe } from '../recipe';

export const forestRecipes: Recipe[] = [];
