import type { Recipe } from '../recipe';

export const nightRecipes: Recipe[] = [];
