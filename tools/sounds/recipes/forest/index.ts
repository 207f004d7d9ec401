import type { Recipe } from '../../recipe';
import { cicadas } from './cicadas';
import { dawnBirds } from './dawnBirds';
import { cuckoo, songbird, woodpecker } from './soloBirds';
import { aspenLeaves, windInPines } from './trees';

export const forestRecipes: Recipe[] = [
  dawnBirds,
  windInPines,
  aspenLeaves,
  cicadas,
  songbird,
  woodpecker,
  cuckoo,
];
