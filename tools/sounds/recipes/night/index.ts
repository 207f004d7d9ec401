import type { Recipe } from '../../recipe';
import { crickets } from './crickets';
import { frogPond } from './frogPond';
import { katydids } from './katydids';
import { nightWind } from './nightWind';
import { owl } from './owl';

export const nightRecipes: Recipe[] = [crickets, owl, katydids, frogPond, nightWind];
