import type { Random } from '../../kit/random';
import type { Mono } from '../../kit/signal';

/** Renders one dry call of one individual. Each call differs slightly from the previous one. */
export type CallRenderer = (random: Random) => Mono;

export interface Species {
  /** Draws an individual's fixed traits, such as pitch and tempo, from `traits`. */
  createIndividual: (traits: Random) => CallRenderer;
}
