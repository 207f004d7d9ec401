import { SCENE_COLORS } from '@/theme/scenes';
import type { Kind } from '@/types/sound';

import { blended, veiled, type Coat } from './coats';
import { drawFan } from './drawings/fan';
import { drawFire } from './drawings/fire';
import { drawForest } from './drawings/forest';
import { drawNight } from './drawings/night';
import { drawNoise } from './drawings/noise';
import { drawOwn } from './drawings/own';
import { drawRain } from './drawings/rain';
import { drawThunder } from './drawings/thunder';
import { drawWater } from './drawings/water';
import { FRAMES, type Frame, type SceneVariant } from './frames';
import { block } from './shapes/outline';

const DRAWINGS: Record<Kind, (frame: Frame) => Coat[]> = {
  rain: drawRain,
  thunder: drawThunder,
  fire: drawFire,
  water: drawWater,
  forest: drawForest,
  night: drawNight,
  fan: drawFan,
  noise: drawNoise,
  own: drawOwn,
};

/** The afterglow hugs the horizon even in a tall frame, whose upper sky must stay dark for text. */
const AFTERGLOW_HEIGHT = 240;
const AFTERGLOW_OPACITIES = [0, 0.03, 0.12, 0.29, 0.54, 0.85, 1, 1];

const drawn: Partial<Record<`${Kind} ${SceneVariant}`, Coat[]>> = {};

/** A scene's coats from back to front, worked out the first time that they are shown. */
export function sceneCoats(kind: Kind, variant: SceneVariant): Coat[] {
  const frame = FRAMES[variant];
  return (drawn[`${kind} ${variant}`] ??= [...backdrop(kind, frame), ...DRAWINGS[kind](frame)]);
}

function backdrop(kind: Kind, { left, right, top }: Frame): Coat[] {
  const { sky, afterglow } = SCENE_COLORS[kind];
  const band = (height: number): string => block([left, -height], right - left, height);
  return [blended(band(-top), sky), veiled(band(AFTERGLOW_HEIGHT), afterglow, AFTERGLOW_OPACITIES)];
}
