import type { Recipe } from '../recipe';

export const fanRecipes: Recipe[] = [];
