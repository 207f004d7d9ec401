import type { Recipe } from '../../recipe';
import { brook } from './brook';
import { caveDrips } from './caveDrips';
import { fountain } from './fountain';
import { lakeShore } from './lakeShore';
import { oceanSurf } from './oceanSurf';
import { pebbleShore } from './pebbleShore';
import { river } from './river';
import { waterfall } from './waterfall';

export const waterRecipes: Recipe[] = [
  brook,
  oceanSurf,
  river,
  waterfall,
  pebbleShore,
  lakeShore,
  fountain,
  caveDrips,
];
